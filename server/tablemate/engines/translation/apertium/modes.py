"""The installed Apertium modes. A mode is the shell pipeline for one direction of one pair."""

import logging
import shlex
import shutil
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from tablemate.engines.translation.apertium.process_pipeline import Command

logger = logging.getLogger(__name__)

# The primary subtags of a source and a target language.
Direction = tuple[str, str]

MODE_NAMES_BY_PACKAGE: dict[str, dict[Direction, str]] = {
    "apertium-eng-spa": {("en", "es"): "eng-spa", ("es", "en"): "spa-eng_US"},
    "apertium-eng-cat": {("en", "ca"): "eng-cat", ("ca", "en"): "cat-eng_US"},
    "apertium-en-gl": {("en", "gl"): "en-gl", ("gl", "en"): "gl-en"},
    "apertium-es-pt": {("es", "pt"): "es-pt_BR", ("pt", "es"): "pt-es"},
    "apertium-fr-es": {("es", "fr"): "es-fr", ("fr", "es"): "fr-es"},
    "apertium-spa-ita": {("es", "it"): "spa-ita", ("it", "es"): "ita-spa"},
}

# $1 is the generator's option, where -n omits the marks on unknown words. $2 is the tagger's.
POSITIONAL_PARAMETERS = {"$1": "-n", "$2": ""}
NULL_FLUSH_OPTION = "-z"
DICTIONARY_CASE_OPTION = "-w"
TAGGER_PROGRAM = "apertium-tagger"
HMM_TAGGER_OPTION = "-g"
# An ambiguity class that an HMM tagger was not trained on changes how it tags all later requests.
# This option makes it report that on stderr, so that it can be restarted.
TAGGER_DIAGNOSTICS_OPTION = "-d"

# The dictionaries of these modes give a person's name neither gender nor number.
MODES_WITH_SHORT_PERSON_TAGS = {"es-pt_BR", "pt-es", "es-fr", "fr-es", "spa-ita"}


@dataclass(frozen=True)
class Mode:
    """A mode's commands in three parts, and the tags that its rules expect on a person's name."""

    analyser_commands: Sequence[Command]
    tagger_commands: Sequence[Command]
    transfer_commands: Sequence[Command]
    person_tags: str


def find_modes() -> dict[Direction, Mode]:
    """Return the modes that can run here, and log one line that names the missing packages."""
    executable = shutil.which("apertium")
    modes: dict[Direction, Mode] = {}
    missing_packages = [] if executable else ["apertium"]
    for package, mode_names in MODE_NAMES_BY_PACKAGE.items():
        package_modes = _read_modes(Path(executable), mode_names) if executable else {}
        modes |= package_modes
        if len(package_modes) < len(mode_names):
            missing_packages.append(package)
    if missing_packages:
        logger.warning("Apertium lacks languages; install: %s", " ".join(missing_packages))
    return modes


def _read_modes(executable: Path, mode_names: dict[Direction, str]) -> dict[Direction, Mode]:
    mode_directory = executable.resolve().parents[1] / "share" / "apertium" / "modes"
    modes = {}
    for direction, mode_name in mode_names.items():
        path = mode_directory / f"{mode_name}.mode"
        if not path.is_file():
            continue
        commands = [_parse_command(stage) for stage in path.read_text("utf-8").split("|")]
        if all(shutil.which(command[0]) for command in commands):
            modes[direction] = _create_mode(mode_name, commands)
    return modes


def _create_mode(mode_name: str, commands: list[Command]) -> Mode:
    tagger_index = [command[0] for command in commands].index(TAGGER_PROGRAM)
    tagger_command = commands[tagger_index]
    if HMM_TAGGER_OPTION in tagger_command:
        tagger_command = _add_option(tagger_command, TAGGER_DIAGNOSTICS_OPTION)
    has_short_tags = mode_name in MODES_WITH_SHORT_PERSON_TAGS
    return Mode(
        analyser_commands=[_add_option(commands[0], DICTIONARY_CASE_OPTION)],
        tagger_commands=[*commands[1:tagger_index], tagger_command],
        transfer_commands=commands[tagger_index + 1 :],
        person_tags="<np><ant>" if has_short_tags else "<np><ant><m><sg>",
    )


def _parse_command(stage: str) -> Command:
    words = (POSITIONAL_PARAMETERS.get(word, word) for word in shlex.split(stage))
    return _add_option(list(filter(None, words)), NULL_FLUSH_OPTION)


def _add_option(command: Command, option: str) -> Command:
    return [command[0], option, *command[1:]]
