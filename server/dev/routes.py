"""The routes behind the preview's panel and its stand-in recorder."""

from apiflask import APIBlueprint
from flask import Response
from flask_login import login_required
from pydantic import Field
from sqlalchemy.orm import Session

from dev.sample_dialogue import has_sample_dialogue
from dev.sample_recordings import Side, create_sample_recording
from tablemate.audio.decoding import MAX_RECORDING_SECONDS
from tablemate.authentication import get_install_id
from tablemate.camel_model import CamelModel
from tablemate.clock import get_current_time
from tablemate.database import db
from tablemate.engines.selection import Engines
from tablemate.entitlements import rules
from tablemate.entitlements.service import lock_entitlement_row
from tablemate.events import emit_entitlement_changed
from tablemate.languages import Language
from tablemate.turns.fields import LanguageField


class BalanceRequest(CamelModel):
    free_seconds: int = Field(ge=0, le=rules.FREE_SECONDS)
    product_id: rules.ProductId | None = None


class SampleRecordingQuery(CamelModel):
    side: Side
    seconds: float = Field(ge=0, le=MAX_RECORDING_SECONDS)
    line_index: int | None = Field(default=None, ge=0, lt=2**15)


class PairQuery(CamelModel):
    language_a: LanguageField
    language_b: LanguageField


class DirectionEngines(CamelModel):
    """The preferred real engine of each role for one side's turns; None if there is none."""

    transcriber: str | None
    translator: str | None
    speaker: str | None


class PairEngines(CamelModel):
    side_a: DirectionEngines
    side_b: DirectionEngines
    has_sample_dialogue: bool


def create_blueprint(real_engines: Engines) -> APIBlueprint:
    blueprint = APIBlueprint("preview", __name__, enable_openapi=False, url_prefix="/dev")

    @blueprint.get("/engines")
    @blueprint.input(PairQuery, location="query", arg_name="pair")
    @blueprint.output(PairEngines)
    def get_pair_engines(pair: PairQuery) -> PairEngines:
        language_a, language_b = pair.language_a, pair.language_b
        return PairEngines(
            side_a=_find_engines(real_engines, language_a, language_b),
            side_b=_find_engines(real_engines, language_b, language_a),
            has_sample_dialogue=has_sample_dialogue(language_a, language_b),
        )

    @blueprint.get("/sample-recording")
    @blueprint.input(SampleRecordingQuery, location="query", arg_name="query")
    def get_sample_recording(query: SampleRecordingQuery) -> Response:
        recording = create_sample_recording(query.side, query.seconds, query.line_index)
        return Response(recording, mimetype="audio/wav")

    @blueprint.put("/balance")
    @login_required
    @blueprint.input(BalanceRequest, arg_name="balance")
    def replace_balance(balance: BalanceRequest) -> tuple[str, int]:
        entitlement = rules.Entitlement(free_seconds_left=balance.free_seconds)
        if balance.product_id:
            entitlement = rules.add_product(entitlement, balance.product_id, get_current_time())
        with Session(db.engine) as session, session.begin():
            lock_entitlement_row(session, get_install_id()).entitlement = entitlement
        emit_entitlement_changed(get_install_id())
        return "", 204

    return blueprint


def _find_engines(engines: Engines, source: Language, target: Language) -> DirectionEngines:
    transcribers = (each.name for each in engines.transcribers if each.can_transcribe(source))
    translators = (each.name for each in engines.translators if each.can_translate(source, target))
    speakers = (each.name for each in engines.speakers if each.can_speak(target))
    indirect_route = "Indirect" if engines.can_translate(source, target) else None
    return DirectionEngines(
        transcriber=next(transcribers, None),
        translator=next(translators, indirect_route),
        speaker=next(speakers, None),
    )
