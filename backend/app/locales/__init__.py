"""Text that the server shows to users, one module per topic. Translations are model-written."""
