"""Removes the readings that the taggers, which were trained on prose, wrongly choose in speech."""

from dataclasses import replace

from tablemate.engines.translation.apertium.stream_format import LexicalUnit

# "I" is not the Roman numeral, and "please" is not the verb.
TAGS_BY_ENGLISH_WORD = {"i": "<prn>", "please": "<adv>"}
CLAUSE_BOUNDARIES = frozenset([*".,;:!?¿¡", "..."])


def select_readings(units: list[LexicalUnit]) -> list[LexicalUnit]:
    """Return `units`, each with its preferred readings, or with all if none is preferred."""
    is_boundary = [True, *(unit.surface in CLAUSE_BOUNDARIES for unit in units), True]
    selected_units = []
    for index, unit in enumerate(units):
        readings = []
        if tag := TAGS_BY_ENGLISH_WORD.get(unit.surface.lower()):
            readings = _filter_readings(unit, tag)
        elif is_boundary[index] and is_boundary[index + 2]:
            readings = _find_standalone_readings(unit)
        selected_units.append(replace(unit, readings=tuple(readings) or unit.readings))
    return selected_units


def _find_standalone_readings(unit: LexicalUnit) -> list[str]:
    """A word that is a clause of its own is an answer or an exclamation: "Sí, gracias"."""
    if readings := _filter_readings(unit, "<ij>") or _filter_readings(unit, "<adv>"):
        return readings
    if all("<n>" in reading for reading in unit.readings):
        return _filter_readings(unit, f"{unit.surface.lower()}<n>")
    return []


def _filter_readings(unit: LexicalUnit, substring: str) -> list[str]:
    return [reading for reading in unit.readings if substring in reading]
