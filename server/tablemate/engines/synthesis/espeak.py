"""Speech from the espeak-ng program."""

import numpy as np

from tablemate.audio.encoding import SPEECH_SAMPLE_RATE
from tablemate.audio.voice_features import VoiceFeatures
from tablemate.audio.voice_matching import get_speed
from tablemate.audio.waveform import Waveform
from tablemate.deadline import Deadline
from tablemate.engines.synthesis.base import MAX_SPEECH_SECONDS, BaseSpeaker, decode_wav
from tablemate.engines.synthesis.process_pool import Command, ProcessPool
from tablemate.languages import Language
from tablemate.text.spoken_numbers import rewrite_numbers

# Slower than the standard voice's 175, which makes up for the intelligibility that matching costs.
_MATCHED_WORDS_PER_MINUTE = 160
_MAX_OUTPUT_BYTES = MAX_SPEECH_SECONDS * SPEECH_SAMPLE_RATE * 2

# The median pitch in Hz that each variant has at each of the pitch settings.
_PITCH_SETTINGS = (0, 25, 50, 75, 99)
_LOW_VARIANT, _HIGH_VARIANT = "", "+f2"
_VARIANT_PITCHES_HZ = {
    _LOW_VARIANT: (71, 83, 103, 132, 169),
    _HIGH_VARIANT: (135, 162, 197, 250, 323),
}
_HIGH_VARIANT_MIN_PITCH_HZ = 160
# Tones, or a base pitch of their own, move these voices too far for the later pitch correction.
_PITCH_RATIOS = {
    ("mi", _LOW_VARIANT): 1.22,
    ("vi", _HIGH_VARIANT): 0.8,
    ("yue", _HIGH_VARIANT): 0.84,
    ("yue", _LOW_VARIANT): 0.84,
    ("zh", _HIGH_VARIANT): 0.88,
    ("zh", _LOW_VARIANT): 0.88,
}

# espeak-ng reads text between "[[" and "]]" as phoneme codes, and spells out a Ukrainian word that
# has a modifier letter apostrophe.
_CHARACTER_REPLACEMENTS = str.maketrans("[]ʼ", "()'")


class EspeakSpeaker(BaseSpeaker):
    name = "espeak-ng"

    def __init__(self, executable_path: str) -> None:
        self._executable_path = executable_path
        self._pool = ProcessPool()

    def can_speak(self, language: Language) -> bool:
        return language.espeak_voice is not None

    def warm_up(self, language: Language) -> None:
        if self.can_speak(language):
            rewrite_numbers("1.1", language)
            self._pool.prepare_process(self._build_command(language, variant=""))

    def _generate_speech(
        self, text: str, language: Language, voice: VoiceFeatures | None, deadline: Deadline
    ) -> Waveform:
        variant, prosody_commands = ("", "") if voice is None else _select_prosody(voice, language)
        text = rewrite_numbers(text, language).translate(_CHARACTER_REPLACEMENTS)
        output = self._pool.run_command(
            self._build_command(language, variant),
            f"{prosody_commands}{text}\n".encode(),
            _MAX_OUTPUT_BYTES,
            deadline,
        )
        return decode_wav(output, self.name)

    def _build_command(self, language: Language, variant: str) -> Command:
        voice_name = f"{language.espeak_voice}{variant}"
        return (self._executable_path, "-v", voice_name, "-b", "1", "--stdin", "--stdout")


def _select_prosody(voice: VoiceFeatures, language: Language) -> tuple[str, str]:
    """Return the voice variant, and the embedded commands for pitch, pitch range and speed.

    Embedded commands, unlike options, can be given to a process that is already running.
    """
    variant = _HIGH_VARIANT if voice.pitch_hz >= _HIGH_VARIANT_MIN_PITCH_HZ else _LOW_VARIANT
    pitch_hz = voice.pitch_hz / _PITCH_RATIOS.get((language.primary_subtag, variant), 1)
    pitch = np.interp(pitch_hz, _VARIANT_PITCHES_HZ[variant], _PITCH_SETTINGS)
    # The default range is 50. A much narrower one would erase the tones of a tonal language.
    pitch_range = np.interp(voice.pitch_spread_semitones, (1.5, 3.5, 6.5), (42, 50, 60))
    words_per_minute = _MATCHED_WORDS_PER_MINUTE * get_speed(voice)
    return variant, f"\x01{pitch:.0f}P\x01{pitch_range:.0f}R\x01{words_per_minute:.0f}S "
