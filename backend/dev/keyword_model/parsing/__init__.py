"""Splits a message into statements: a subject with its amounts, day and mood."""
