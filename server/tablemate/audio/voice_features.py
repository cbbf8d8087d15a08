"""The description of a voice that the phone stores and sends with each speech request."""

from typing import Annotated

from pydantic import ConfigDict, Field

from tablemate.camel_model import CamelModel

MIN_PITCH_HZ = 50
MAX_PITCH_HZ = 500
MAX_PITCH_SPREAD_SEMITONES = 24
MIN_SYLLABLES_PER_SECOND = 0.5
MAX_SYLLABLES_PER_SECOND = 12
TIMBRE_COEFFICIENT_COUNT = 12


class VoiceFeatures(CamelModel):
    """Pitch, rate and timbre of one speaker. The server never stores them."""

    model_config = ConfigDict(allow_inf_nan=False)

    pitch_hz: float = Field(
        ge=MIN_PITCH_HZ, le=MAX_PITCH_HZ, description="Median fundamental frequency."
    )
    pitch_spread_semitones: float = Field(
        ge=0, le=MAX_PITCH_SPREAD_SEMITONES, description="Interquartile range of the pitch."
    )
    syllables_per_second: float | None = Field(
        default=None,
        ge=MIN_SYLLABLES_PER_SECOND,
        le=MAX_SYLLABLES_PER_SECOND,
        description="Null if the sample was too short to measure it.",
    )
    timbre: list[Annotated[float, Field(ge=-500, le=500)]] = Field(
        min_length=TIMBRE_COEFFICIENT_COUNT,
        max_length=TIMBRE_COEFFICIENT_COUNT,
        description="Cepstral coefficients of the mean mel spectrum.",
    )
