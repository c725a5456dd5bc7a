"""Scores a language model by the rows and cards that chat produces for model-labelled messages."""
