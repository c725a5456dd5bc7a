"""Builds a `ChatAnswer` from the statements of a message and the prompt's context."""
