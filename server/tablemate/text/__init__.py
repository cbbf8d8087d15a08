"""Checks and reading aids for translated text."""
