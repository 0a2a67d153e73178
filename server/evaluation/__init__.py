"""Scores the operator's models on labelled questions."""
