"""The Tablemate server."""
