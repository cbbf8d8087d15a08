"""The part of voice matching that works on the output of any speech engine."""

import numpy as np

from tablemate.audio.resampling import resample_waveform
from tablemate.audio.timbre import equalize_timbre
from tablemate.audio.voice_analysis import extract_voice_features, get_semitones
from tablemate.audio.voice_features import VoiceFeatures
from tablemate.audio.waveform import Waveform

# Resampling changes the tempo with the pitch: this ratio is 2 semitones, and 12% of the tempo.
MAX_PITCH_CORRECTION_RATIO = 1.12
# Resampling costs some intelligibility, so this much of an error is left uncorrected.
PITCH_TOLERANCE_SEMITONES = 0.5
MAX_SPEED_CHANGE = 0.1

# What the analysis gives for read speech, which the engines' default speed stands for.
_TYPICAL_SYLLABLES_PER_SECOND = 5.2
_MIN_VOICED_SECONDS = 0.06


def get_speed(voice: VoiceFeatures | None) -> float:
    """Return the factor for an engine's default speed."""
    if voice is None or voice.syllables_per_second is None:
        return 1.0
    speed = voice.syllables_per_second / _TYPICAL_SYLLABLES_PER_SECOND
    return float(np.clip(speed, 1 - MAX_SPEED_CHANGE, 1 + MAX_SPEED_CHANGE))


def match_voice(speech: Waveform, voice: VoiceFeatures) -> Waveform:
    """Return `speech` with its remaining pitch error corrected and the timbre of `voice`.

    An engine's pitch setting gives only an approximate median, because the intonation depends on
    the language and the sentence. So the error is measured on the speech itself.
    """
    measured_voice = extract_voice_features(speech, _MIN_VOICED_SECONDS)
    if measured_voice is None:
        return speech
    error_semitones = get_semitones(measured_voice.pitch_hz, voice.pitch_hz)
    error_semitones -= np.clip(
        error_semitones, -PITCH_TOLERANCE_SEMITONES, PITCH_TOLERANCE_SEMITONES
    )
    pitch_ratio = np.clip(
        2 ** (error_semitones / 12), 1 / MAX_PITCH_CORRECTION_RATIO, MAX_PITCH_CORRECTION_RATIO
    )
    speech = equalize_timbre(speech, measured_voice.timbre, voice.timbre)
    return resample_waveform(speech, speech.sample_rate, speed=float(pitch_ratio))
