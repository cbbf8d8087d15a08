"""Balances, passes, plans and the billing rules."""
