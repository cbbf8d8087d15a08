"""The 84 language options and their engine codes."""

import csv
from dataclasses import dataclass
from pathlib import Path

LANGUAGES_PATH = Path(__file__).with_name("languages.tsv")


@dataclass(frozen=True)
class Language:
    """One regional option, identified by its BCP-47 `code`."""

    code: str
    language_name: str
    region_name: str
    whisper_code: str
    has_firefox_model: bool
    espeak_voice: str | None

    @property
    def primary_subtag(self) -> str:
        """The code without its region: "es" for "es-MX"."""
        return self.code.partition("-")[0]

    @property
    def locale_identifier(self) -> str:
        """The code as Babel spells it: "es_MX"."""
        return self.code.replace("-", "_")


def _read_languages() -> dict[str, Language]:
    with LANGUAGES_PATH.open(encoding="utf-8", newline="") as file:
        return {
            row["code"]: Language(
                code=row["code"],
                language_name=row["languageName"],
                region_name=row["regionName"],
                whisper_code=row["whisperCode"],
                has_firefox_model=row["firefoxTranslations"] == "yes",
                espeak_voice=row["espeakVoice"] or None,
            )
            for row in csv.DictReader(file, delimiter="\t")
        }


LANGUAGES = _read_languages()
ENGLISH = LANGUAGES["en-US"]
_LANGUAGES_BY_LOWERCASE_CODE = {code.lower(): language for code, language in LANGUAGES.items()}


def find_language(code: str) -> Language | None:
    """Return the option for `code`, ignoring letter case, outer spaces and "_" in place of "-"."""
    return _LANGUAGES_BY_LOWERCASE_CODE.get(code.strip().lower().replace("_", "-"))


def parse_language(code: str) -> Language:
    """Return the option for an operator's `code`, or raise a ValueError that quotes it."""
    language = find_language(code)
    if language is None:
        raise ValueError(f"{code!r} is not a supported language code such as 'ja-JP'")
    return language
