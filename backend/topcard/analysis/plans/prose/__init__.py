"""Finds plans in the English text of an email that has no calendar part and no markup."""
