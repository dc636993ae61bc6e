"""Turns an untrusted body into something that the app can show."""
