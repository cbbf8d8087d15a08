"""The Apertium translator: routes a pair over the installed modes and runs their pipelines."""

import threading
from collections import OrderedDict
from collections.abc import Iterator, Mapping
from contextlib import contextmanager

import regex

from tablemate.deadline import Deadline
from tablemate.engines.interfaces import Formality
from tablemate.engines.translation.apertium.modes import Direction, Mode
from tablemate.engines.translation.apertium.names import find_names, protect_names
from tablemate.engines.translation.apertium.process_pipeline import ProcessPipeline
from tablemate.engines.translation.apertium.readings import select_readings
from tablemate.engines.translation.apertium.spelling import normalize_spelling
from tablemate.engines.translation.apertium.stream_format import (
    LexicalUnit,
    decode_text,
    encode_text,
    encode_units,
    parse_analysis,
)
from tablemate.languages import Language
from tablemate.text.normalization import normalize_text

# The longest route, such as Catalan to French, takes three modes in each direction.
MAX_RUNNING_MODES = 6
WARM_UP_TIMEOUT_SECONDS = 30.0

SENTENCE_START_PATTERN = regex.compile(
    r"(?<=(?:^|(?<!\.\p{L})[.!?] )[¿¡\"«“(]*)\p{Ll}(?![^\s]*[@/\d])"
)
STRAY_CHARACTER_PATTERN = regex.compile(
    r" (?=[.,?!](?: |$))"  # The space of a dropped word.
    r"|(?<=\p{L})-(?=[ ?]|$)"  # The hyphen of a French inversion: "avez-vous".
    r"|(?<=\p{L}\.)\.(?!\.)"  # A period after that of an abbreviation.
)
QUESTION_PATTERN = regex.compile(r"(?<=^|[.!?] )(?=\w(?:[^.!?¿]|\.\S)*\?(?!\w))")


class ModePipelines:
    """The processes of one mode, and the number of requests that are using them."""

    def __init__(self, mode: Mode) -> None:
        self.request_count = 0
        self._person_tags = mode.person_tags
        self._analyser = ProcessPipeline(mode.analyser_commands)
        self._tagger = ProcessPipeline(mode.tagger_commands, restart_on_diagnostics=True)
        self._transfer = ProcessPipeline(mode.transfer_commands)

    def analyze_text(self, text: str, deadline: Deadline) -> list[LexicalUnit]:
        # The transfer rules need the end of the last sentence.
        analysis = self._analyser.send_request(f"{encode_text(text)} .", deadline)
        return select_readings(parse_analysis(analysis))

    def translate_units(
        self, units: list[LexicalUnit], names: frozenset[str], deadline: Deadline
    ) -> str:
        """Return the translation of `units`, without the period that `analyze_text` added."""
        units = protect_names(units, names, self._person_tags)
        stream = self._tagger.send_request(encode_units(units), deadline)
        stream = self._transfer.send_request(stream, deadline)
        return normalize_text(decode_text(stream.rstrip().removesuffix("."), units))

    def close(self) -> None:
        for pipeline in (self._analyser, self._tagger, self._transfer):
            pipeline.close()


class ApertiumTranslator:
    name = "Apertium"
    supports_formality = False

    def __init__(
        self, modes: Mapping[Direction, Mode], max_running_modes: int = MAX_RUNNING_MODES
    ) -> None:
        self._modes = modes
        self._routes = _find_shortest_routes(list(modes))
        self._max_running_modes = max_running_modes
        self._pipelines: OrderedDict[Direction, ModePipelines] = OrderedDict()
        self._lock = threading.Lock()

    def can_translate(self, source: Language, target: Language) -> bool:
        return (source.primary_subtag, target.primary_subtag) in self._routes

    def warm_up(self, source: Language, target: Language) -> None:
        if self.can_translate(source, target):
            deadline = Deadline.from_timeout(WARM_UP_TIMEOUT_SECONDS)
            self.translate("1", source, target, "auto", deadline)

    def translate(
        self,
        text: str,
        source: Language,
        target: Language,
        formality: Formality,
        deadline: Deadline,
    ) -> str:
        original = normalize_text(text)
        text = original
        names = None
        for direction in self._routes[source.primary_subtag, target.primary_subtag]:
            with self._borrow_pipelines(direction) as pipelines:
                units = pipelines.analyze_text(normalize_spelling(text, direction[0]), deadline)
                # Only the speaker's own capitals mark names, not those of a pivot translation.
                names = find_names(units) if names is None else names
                text = pipelines.translate_units(units, names, deadline)
        return _fix_punctuation(text, target) or original

    def close(self) -> None:
        """Stop every process that is not serving a request."""
        with self._lock:
            self._stop_idle_pipelines(max_count=0)

    @contextmanager
    def _borrow_pipelines(self, direction: Direction) -> Iterator[ModePipelines]:
        with self._lock:
            pipelines = self._pipelines.pop(direction, None) or ModePipelines(
                self._modes[direction]
            )
            self._pipelines[direction] = pipelines
            pipelines.request_count += 1
        try:
            yield pipelines
        finally:
            with self._lock:
                pipelines.request_count -= 1
                self._stop_idle_pipelines(self._max_running_modes)

    def _stop_idle_pipelines(self, max_count: int) -> None:
        """Stop the least recently used idle modes until at most `max_count` modes run."""
        for direction, pipelines in list(self._pipelines.items()):
            if len(self._pipelines) > max_count and pipelines.request_count == 0:
                self._pipelines.pop(direction).close()


def _find_shortest_routes(directions: list[Direction]) -> dict[Direction, list[Direction]]:
    """Return the modes to apply for each reachable pair, by breadth-first search."""
    routes = {direction: [direction] for direction in directions}
    queue = list(directions)
    while queue:
        source, pivot = queue.pop(0)
        for next_source, target in directions:
            if next_source == pivot and target != source and (source, target) not in routes:
                routes[source, target] = [*routes[source, pivot], (pivot, target)]
                queue.append((source, target))
    return routes


def _fix_punctuation(text: str, target: Language) -> str:
    is_spanish = target.primary_subtag == "es"
    if not is_spanish:
        text = text.replace("¿", "").replace("¡", "")
    text = STRAY_CHARACTER_PATTERN.sub("", normalize_text(text))
    text = SENTENCE_START_PATTERN.sub(lambda letter: letter[0].upper(), text)
    return QUESTION_PATTERN.sub("¿", text) if is_spanish else text
