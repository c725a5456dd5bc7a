"""A stand-in for the language model that reads ordinary logging sentences by keyword."""
