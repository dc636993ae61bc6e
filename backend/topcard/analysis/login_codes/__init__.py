"""Finds a one-time login code in an email, and masks it once it has expired."""

from topcard.analysis.login_codes.finder import find_login_code, has_login_code_wording
from topcard.analysis.login_codes.redaction import redact_login_code

__all__ = ["find_login_code", "has_login_code_wording", "redact_login_code"]
