"""Turns dictation into an email, and revises the email on instruction."""
