"""Downloads of the model files that no package contains. Production never runs one to serve."""
