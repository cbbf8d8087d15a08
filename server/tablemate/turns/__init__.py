"""Conversation turns: from a recording or a text to a spoken translation."""
