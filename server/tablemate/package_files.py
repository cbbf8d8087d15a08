"""Data files that installed packages contain."""

from importlib.metadata import distribution
from pathlib import Path


def locate_package_file(distribution_name: str, relative_path: str) -> Path:
    """Return the path of an installed file without importing its package."""
    return Path(str(distribution(distribution_name).locate_file(relative_path)))
