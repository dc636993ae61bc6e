"""Answers a question from retrieved messages, with rules or with one model call."""
