"""Finds a one-time login code in an email, and removes it once it has expired."""

from topcard.analysis.login_codes.finder import find_login_code, has_login_code_wording

__all__ = ["find_login_code", "has_login_code_wording"]
