"""Routes that translate a recording or a text."""

from functools import partial

from apiflask import APIBlueprint
from flask_login import login_required

from tablemate.authentication import SECURITY_SCHEME, get_install_id
from tablemate.entitlements.service import (
    charge_turn,
    compute_turn_digest,
    has_purchase,
    require_balance,
)
from tablemate.events import emit_turn_progress
from tablemate.rate_limits import count_free_turn, count_unbilled_text_call, limit_requests
from tablemate.turns.errors import UnprocessableParameterError
from tablemate.turns.pipeline import TranslationOptions, get_pipeline
from tablemate.turns.schemas import (
    RetranslateRequest,
    SilentTurn,
    TranslatedTurn,
    TranslationResponse,
    TurnRequest,
    TurnResponse,
)
from tablemate.turns.speech_tokens import create_audio_url
from tablemate.turns.uploads import read_audio

blueprint = APIBlueprint("translation", __name__)


@blueprint.post("/turn")
@blueprint.doc(security=SECURITY_SCHEME, responses=[402])
@login_required
@limit_requests(per_install="120/minute", per_address="1200/minute")
@blueprint.input(TurnRequest, location="files", arg_name="body")
@blueprint.output(TurnResponse)
def create_turn(body: TurnRequest) -> TranslatedTurn | SilentTurn:
    """Transcribe and translate a recording.

    The turn is billed after it succeeds. Repeating the request is free.
    """
    audio = read_audio(body.audio)
    source, target = body.source_language, body.target_language
    options = TranslationOptions(source, target, body.formality)
    if not get_pipeline().engines.can_transcribe(source):
        reason = f"no engine transcribes {source.code}"
        raise UnprocessableParameterError("languageUnavailable", "sourceLanguage", reason)
    _require_translator(options, "sourceLanguage, targetLanguage")

    install_id = get_install_id()
    turn_digest = compute_turn_digest(body.turn_id, audio, source.code, target.code)
    require_balance(install_id, turn_digest)
    if not has_purchase(install_id):
        count_free_turn()

    interpretation = get_pipeline().interpret_recording(
        audio,
        options,
        should_derive_voice=body.match_voice and body.voice_features is None,
        on_transcript=partial(emit_turn_progress, body.turn_id),
    )
    if interpretation is None:
        return SilentTurn(silence=True)

    translation = interpretation.translation
    voice = body.voice_features or interpretation.derived_voice
    audio_url = create_audio_url(translation.text, target, voice)
    billed_seconds, entitlement = charge_turn(install_id, turn_digest, interpretation.audio_seconds)
    return TranslatedTurn(
        original_text=interpretation.transcript,
        translated_text=translation.text,
        audio_url=audio_url,
        pronunciation=translation.pronunciation,
        warnings=translation.warnings,
        voice_features=interpretation.derived_voice,
        billed_seconds=billed_seconds,
        entitlement=entitlement,
    )


@blueprint.post("/retranslate")
@blueprint.doc(security=SECURITY_SCHEME)
@login_required
@limit_requests(per_install="120/minute", per_address="1200/minute")
@blueprint.input(RetranslateRequest, arg_name="body")
@blueprint.output(TranslationResponse)
def retranslate_text(body: RetranslateRequest) -> TranslationResponse:
    """Translate a corrected or typed text. Not billed."""
    options = TranslationOptions(body.source_language, body.target_language, body.formality)
    _require_translator(options, "from, to")
    if not has_purchase(get_install_id()):
        count_unbilled_text_call()

    translation = get_pipeline().translate_text(body.text, options)
    return TranslationResponse(
        translated_text=translation.text,
        audio_url=create_audio_url(translation.text, options.target, body.voice_features),
        pronunciation=translation.pronunciation,
        warnings=translation.warnings,
    )


def _require_translator(options: TranslationOptions, parameter_names: str) -> None:
    if not get_pipeline().engines.can_translate(options.source, options.target):
        reason = f"no engine translates {options.source.code} to {options.target.code}"
        raise UnprocessableParameterError("languageUnavailable", parameter_names, reason)
