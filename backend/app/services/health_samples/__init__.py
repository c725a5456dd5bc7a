"""Turns the weights and workouts of a health app into entries, each counted once."""
