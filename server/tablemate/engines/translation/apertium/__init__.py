"""Rule-based translation with the Apertium system packages."""
