"""Widens the numbers of a clock time to the other ways of saying that time."""

from dataclasses import replace
from decimal import Decimal

import regex

from tablemate.text.number_mentions import Mention

HOUR_SUFFIX = r" ?(?:[ap]\.? ?m\b|h(?!\p{L})|uhr|uur|heures?|o.clock|[時时点點](?![間间])|시(?!간))"
HOUR_SUFFIX_PATTERN = regex.compile(rf":\d\d|{HOUR_SUFFIX}")
MINUTE_PREFIX_PATTERN = regex.compile(rf"(?<=\d(?::|{HOUR_SUFFIX} ?))[0-5]\d(?!\d)")
DOTTED_TIME_PATTERN = regex.compile(r"(?<![\d.,])([01]?\d|2[0-4])\.([0-5]\d)(?![.,]?\d)")
# Many languages count to the next hour: "halb vier" is half past three.
NEXT_HOUR_PATTERN = regex.compile(
    r"(?<=\b(?:half|hal[bv]|hálf|viertel|quarts? de|quarter to|puoli|pool|fél|p[oóů][lł]"
    r"|половин\p{L}+|пол|setengah)(?: do)? )"
)
# "o'clock", "quarter past", "half past" and "quarter to" name no number.
IMPLICIT_MINUTES = {0, 15, 30, 45}
# Neither do "noon" and "midnight".
IMPLICIT_HOURS = {0, 12, 24}


def normalize_dotted_times(text: str, other_text: str) -> str:
    """Write "15.30" as "15:30" if an hour suffix or ":30" in `other_text` shows it is a time."""

    def rewrite_time(match: regex.Match[str]) -> str:
        is_time = f":{match[2]}" in other_text or HOUR_SUFFIX_PATTERN.match(text, match.end())
        return f"{match[1]}:{match[2]}" if is_time else match[0]

    return DOTTED_TIME_PATTERN.sub(rewrite_time, text)


def widen_clock_times(mentions: list[Mention], text: str, other_text: str) -> list[Mention]:
    """Add the other clock's hour, and the values of "ten to four" if `other_text` has no 3:50."""
    may_be_relative = not MINUTE_PREFIX_PATTERN.search(other_text)
    widened_mentions = []
    for mention in mentions:
        value, values = mention.value, set(mention.values)
        is_implicit = False
        if MINUTE_PREFIX_PATTERN.match(text, mention.start):
            is_implicit = value in IMPLICIT_MINUTES
            if may_be_relative:
                values.add(60 - value)
        elif value <= 24 and (suffix := HOUR_SUFFIX_PATTERN.match(text, mention.end)):
            is_implicit = value in IMPLICIT_HOURS
            values |= _get_clock_hours(value)
            if may_be_relative and regex.fullmatch(r":[3-5]\d", suffix[0]):
                values |= _get_clock_hours(value + 1)
        elif value <= 12 and NEXT_HOUR_PATTERN.match(text, mention.start):
            values.add(value - 1)
        widened_mentions.append(replace(mention, values=frozenset(values), is_implicit=is_implicit))
    return widened_mentions


def _get_clock_hours(hour: Decimal) -> set[Decimal]:
    return {hour % 12, hour % 12 + 12}
