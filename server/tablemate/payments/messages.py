"""The text of the products and checkout pages, from one file per language in locales/."""

import json
from pathlib import Path

from flask import request

from tablemate.entitlements.rules import FAIR_USE_SECONDS_PER_MONTH, PASS_SECONDS, PASS_VALIDITY

# The texts of each product and page, by its key.
Messages = dict[str, dict[str, str]]

LOCALE_DIRECTORY = Path(__file__).with_name("locales")
DEFAULT_LOCALE = "en"
PLACEHOLDER_VALUES = {
    "fair_use_minutes": FAIR_USE_SECONDS_PER_MONTH // 60,
    "pass_days": PASS_VALIDITY.days,
    "pass_minutes": PASS_SECONDS // 60,
}


def _read_messages(path: Path) -> Messages:
    return {
        group: {key: text.format_map(PLACEHOLDER_VALUES) for key, text in texts.items()}
        for group, texts in json.loads(path.read_bytes()).items()
    }


MESSAGES_BY_LOCALE = {path.stem: _read_messages(path) for path in LOCALE_DIRECTORY.glob("*.json")}


def select_locale() -> str:
    """Return the request's most preferred language that has messages, in any region.

    Werkzeug's `best_match` would prefer "en" in "es-MX,en;q=0.5", as an exact match.
    """
    subtags = (tag.partition("-")[0].lower() for tag in request.accept_languages.values())
    return next((subtag for subtag in subtags if subtag in MESSAGES_BY_LOCALE), DEFAULT_LOCALE)
