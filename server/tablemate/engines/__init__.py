"""Recognition, translation and synthesis engines."""
