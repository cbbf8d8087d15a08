"""Audio decoding, encoding and analysis."""
