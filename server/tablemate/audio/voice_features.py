"""The description of a voice that the phone stores and sends with each speech request."""

from typing import Annotated

from pydantic import Field

from tablemate.camel_model import CamelModel

TIMBRE_COEFFICIENT_COUNT = 12


class VoiceFeatures(CamelModel):
    """Pitch, rate and timbre of one speaker. The server never stores them."""

    pitch_hz: float = Field(ge=50, le=500, description="Median fundamental frequency.")
    pitch_spread_semitones: float = Field(ge=0, le=24, description="Spread of the pitch.")
    syllables_per_second: float | None = Field(
        default=None, ge=0.5, le=12, description="Null if the sample was too short to measure it."
    )
    timbre: list[Annotated[float, Field(ge=-500, le=500)]] = Field(
        min_length=TIMBRE_COEFFICIENT_COUNT,
        max_length=TIMBRE_COEFFICIENT_COUNT,
        description="Cepstral coefficients of the mean mel spectrum.",
    )
