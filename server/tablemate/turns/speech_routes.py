"""Routes that speak a text or describe a voice."""

from apiflask import APIBlueprint, FileSchema
from flask import Response, request
from flask_login import login_required

from tablemate.authentication import SECURITY_SCHEME, get_install_id
from tablemate.entitlements.service import has_purchase
from tablemate.rate_limits import count_unbilled_text_call, limit_requests
from tablemate.turns.errors import UnprocessableParameterError
from tablemate.turns.pipeline import get_pipeline
from tablemate.turns.schemas import (
    SpeechRequest,
    SpeechResponse,
    VoiceFeaturesRequest,
    VoiceFeaturesResponse,
)
from tablemate.turns.speech_tokens import create_audio_url, read_speech_token
from tablemate.turns.uploads import read_audio

MP3_MIMETYPE = "audio/mpeg"

blueprint = APIBlueprint("speech", __name__)


@blueprint.post("/speech")
@blueprint.doc(security=SECURITY_SCHEME)
@login_required
@limit_requests(per_install="120/minute", per_address="1200/minute")
@blueprint.input(SpeechRequest, arg_name="body")
@blueprint.output(SpeechResponse)
def create_speech(body: SpeechRequest) -> SpeechResponse:
    """Return a new audio URL for a text, to replay a turn. Not billed."""
    if not has_purchase(get_install_id()):
        count_unbilled_text_call()
    return SpeechResponse(audio_url=create_audio_url(body.text, body.language, body.voice_features))


@blueprint.get("/audio/<token>.mp3")
@limit_requests(per_address="2400/minute")
@blueprint.output(FileSchema(), content_type=MP3_MIMETYPE)
def get_audio(token: str) -> Response:
    """Synthesize the text in an audio URL. The token alone authorizes the request."""
    speech = read_speech_token(token)
    mp3 = get_pipeline().synthesize_mp3(speech.text, speech.language, speech.voice)
    response = Response(mp3, mimetype=MP3_MIMETYPE)
    # Streaming players request byte ranges. The ETag lets them notice a different rendering.
    response.add_etag()
    response.make_conditional(request, accept_ranges=True, complete_length=len(mp3))
    return response


@blueprint.post("/voice-features")
@blueprint.doc(security=SECURITY_SCHEME)
@login_required
@limit_requests(per_install="20/minute", per_address="200/minute")
@blueprint.input(VoiceFeaturesRequest, location="files", arg_name="body")
@blueprint.output(VoiceFeaturesResponse)
def create_voice_features(body: VoiceFeaturesRequest) -> VoiceFeaturesResponse:
    """Describe the voice in a recording, for My Voice. Not billed and not stored."""
    voice = get_pipeline().analyze_voice(read_audio(body.audio))
    if voice is None:
        reason = "the recording holds too little voiced speech"
        raise UnprocessableParameterError("notEnoughSpeech", "audio", reason)
    return VoiceFeaturesResponse(voice_features=voice)
