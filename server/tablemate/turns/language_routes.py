"""Routes that report and prepare the languages of this server."""

from apiflask import APIBlueprint, EmptySchema
from flask import Response, current_app
from flask_login import login_required

from tablemate.authentication import SECURITY_SCHEME
from tablemate.languages import LANGUAGES
from tablemate.rate_limits import limit_requests
from tablemate.turns.pipeline import get_pipeline
from tablemate.turns.schemas import LanguagesResponse, LanguageSupport, WarmupRequest
from tablemate.turns.warmup import WarmupScheduler

blueprint = APIBlueprint("languages", __name__)


@blueprint.get("/languages")
@limit_requests(per_address="1200/minute")
@blueprint.output(LanguagesResponse)
def list_languages() -> LanguagesResponse:
    """Report what this server can do with each language now."""
    engines = get_pipeline().engines
    translatable_languages = set(engines.get_translatable_languages())
    languages = [
        LanguageSupport(
            code=language.code,
            can_transcribe=engines.can_transcribe(language),
            can_translate=language in translatable_languages,
            can_speak=engines.can_speak(language),
            is_experimental=engines.is_experimental(language),
        )
        for language in LANGUAGES.values()
    ]
    return LanguagesResponse(languages=languages, supports_formality=engines.supports_formality)


@blueprint.post("/warmup")
@blueprint.doc(security=SECURITY_SCHEME)
@login_required
@limit_requests(per_install="30/minute", per_address="300/minute")
@blueprint.input(WarmupRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=202)
def warm_up_languages(body: WarmupRequest) -> Response:
    """Start loading the engines of a language pair."""
    scheduler: WarmupScheduler = current_app.extensions["warmup_scheduler"]
    scheduler.schedule_warmup(body.languages)
    return current_app.make_response(({}, 202))
