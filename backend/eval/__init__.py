"""Scores a language model by the rows that chat stores for model-labelled messages."""
