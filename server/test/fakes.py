"""Engines that return fixed text and a short silence, and record their calls."""

import threading

import numpy as np

from tablemate.audio.waveform import Waveform

TRANSCRIPT = "Where is the station?"
TRANSLATION = "¿Dónde está la estación?"
SILENCE = Waveform(np.zeros(11_025, np.float32), 22_050)


class FakeEngine:
    """Serves every language but `unavailable_codes`.

    A call raises `error` if it is set, and blocks between `pause` and `resume`.
    """

    name = "Fake"

    def __init__(self):
        self.unavailable_codes = set()
        self.error = None
        self.calls = []
        self.warmed_up_codes = []
        self._is_resumed = threading.Event()
        self.resume()

    def pause(self):
        self._is_resumed.clear()

    def resume(self):
        self._is_resumed.set()

    def warm_up(self, *languages):
        self.warmed_up_codes.append(tuple(language.code for language in languages))
        self._is_resumed.wait()

    def _is_available(self, *languages):
        return self.unavailable_codes.isdisjoint(language.code for language in languages)

    def _record_call(self, **arguments):
        self.calls.append(arguments)
        self._is_resumed.wait()
        if self.error:
            raise self.error


class FakeTranscriber(FakeEngine):
    text = TRANSCRIPT
    experimental_codes = frozenset()

    def can_transcribe(self, language):
        return self._is_available(language)

    def is_experimental(self, language):
        return language.code in self.experimental_codes

    def transcribe(self, recording, language, deadline):
        self._record_call(seconds=recording.duration_seconds, language=language.code)
        return self.text


class FakeTranslator(FakeEngine):
    text = TRANSLATION
    supports_formality = False

    def can_translate(self, source, target):
        return self._is_available(source, target)

    def translate(self, text, source, target, formality, deadline):
        self._record_call(text=text, source=source.code, target=target.code, formality=formality)
        return self.text


class FakeSpeaker(FakeEngine):
    def can_speak(self, language):
        return self._is_available(language)

    def synthesize(self, text, language, voice, deadline):
        self._record_call(text=text, language=language.code, voice=voice)
        return SILENCE
