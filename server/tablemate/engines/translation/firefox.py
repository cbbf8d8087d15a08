"""Neural translation on the CPU with the Firefox Translations models."""

import threading
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import fxtranslate
from cachetools import LRUCache

from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError, Formality
from tablemate.engines.translation.firefox_models import (
    ModelPair,
    find_model_files,
    get_model_pairs,
)
from tablemate.languages import Language
from tablemate.text.normalization import normalize_text

# Two conversations that both pivot through English use eight models.
MAX_LOADED_MODELS = 8
WARM_UP_TIMEOUT_SECONDS = 60.0
CODES_WITHOUT_SENTENCE_SPACING = {"ja", "zh-Hans"}


class FirefoxTranslator:
    """Serves every pair whose files are in `model_directory`, and never downloads.

    An `fxtranslate.Translator` must be created, used and released on one thread, so the
    loaded models are thread-local to the executor's only thread.
    """

    name = "Firefox Translations"
    supports_formality = False

    def __init__(self, model_directory: Path, max_loaded_models: int = MAX_LOADED_MODELS) -> None:
        self._model_directory = model_directory
        self._max_loaded_models = max_loaded_models
        self._thread_state = threading.local()
        self._executor = ThreadPoolExecutor(
            max_workers=1, thread_name_prefix="firefox", initializer=self._create_model_cache
        )

    def can_translate(self, source: Language, target: Language) -> bool:
        pairs = get_model_pairs(source, target)
        return bool(pairs) and all(find_model_files(self._model_directory, pair) for pair in pairs)

    def warm_up(self, source: Language, target: Language) -> None:
        if self.can_translate(source, target):
            deadline = Deadline.from_timeout(WARM_UP_TIMEOUT_SECONDS)
            for pair in get_model_pairs(source, target):
                self._translate_sentence("1", pair, deadline)

    def translate(
        self,
        text: str,
        source: Language,
        target: Language,
        formality: Formality,
        deadline: Deadline,
    ) -> str:
        text = normalize_text(text)
        for pair in get_model_pairs(source, target):
            # One task per sentence releases the GIL between sentences and lets a short turn pass a
            # long one. The library would also copy the source's spacing, which Japanese lacks.
            sentences = fxtranslate.discovery.segment_sentences(text)
            separator = "" if pair[1] in CODES_WITHOUT_SENTENCE_SPACING else " "
            text = separator.join(
                self._translate_sentence(sentence, pair, deadline) for sentence in sentences
            ).strip()
            if sentences and not text:
                raise EngineError(f"The model {'-'.join(pair)} returned no text")
        return text

    def _translate_sentence(self, sentence: str, pair: ModelPair, deadline: Deadline) -> str:
        if not deadline.is_expired:
            future = self._executor.submit(self._run_model, sentence, pair)
            try:
                return future.result(deadline.remaining_seconds)
            except TimeoutError:
                future.cancel()
        raise EngineError(f"The model {'-'.join(pair)} passed the deadline")

    def _create_model_cache(self) -> None:
        self._thread_state.models = LRUCache(self._max_loaded_models)

    def _run_model(self, sentence: str, pair: ModelPair) -> str:
        models: LRUCache[ModelPair, fxtranslate.Translator] = self._thread_state.models
        try:
            if pair not in models:
                models[pair] = self._load_model(pair)
            # `translate` truncates a sentence of over 127 tokens; `translate_long` does not.
            return models[pair].translate_long(sentence)
        except BaseException as error:  # A Rust panic is not an Exception.
            raise EngineError(
                f"The model {'-'.join(pair)} failed with {type(error).__name__}"
            ) from None

    def _load_model(self, pair: ModelPair) -> fxtranslate.Translator:
        files = find_model_files(self._model_directory, pair)
        if files is None:
            raise FileNotFoundError
        return fxtranslate.Translator(
            files.model.read_bytes(),
            files.source_vocabulary.read_bytes(),
            files.target_vocabulary.read_bytes(),
        )
