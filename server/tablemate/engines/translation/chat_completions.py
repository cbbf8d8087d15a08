"""Translation by a language model on a self-hosted `/v1/chat/completions` server."""

import json
import threading
import time

from pydantic import BaseModel, ConfigDict, Field, ValidationError

from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError, Formality
from tablemate.engines.server_client import ServerClient
from tablemate.engines.translation.chat_instruction import build_instruction
from tablemate.languages import Language

COMPLETIONS_PATH = "/v1/chat/completions"
WARM_UP_TIMEOUT_SECONDS = 60.0
WARM_UP_INTERVAL_SECONDS = 60.0

# Limits scale with the UTF-8 size of the utterance, which varies less between scripts than its
# character count does. The token limit leaves room for scripts that tokenize byte by byte.
BASE_TOKEN_LIMIT = 128
TOKENS_PER_UTTERANCE_BYTE = 3
MAX_TOKEN_LIMIT = 4096
BASE_CHARACTER_LIMIT = 40
CHARACTERS_PER_UTTERANCE_BYTE = 3


class TranslationReply(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    translation: str


class Message(BaseModel):
    content: str


class Choice(BaseModel):
    message: Message
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


class ChatCompletionsTranslator:
    name = "Chat completions server"
    supports_formality = True

    def __init__(self, client: ServerClient, model: str) -> None:
        self._client = client
        self._model = model
        self._next_warm_up_time = 0.0
        self._warm_up_lock = threading.Lock()

    def can_translate(self, source: Language, target: Language) -> bool:
        return source != target

    def warm_up(self, source: Language, target: Language) -> None:
        """Request one token, so that a server that unloads idle models loads ours."""
        with self._warm_up_lock:
            if time.monotonic() < self._next_warm_up_time:
                return
            self._next_warm_up_time = time.monotonic() + WARM_UP_INTERVAL_SECONDS
        request = self._build_request("1", build_instruction(source, target, "auto"))
        deadline = Deadline.from_timeout(WARM_UP_TIMEOUT_SECONDS)
        self._client.post(COMPLETIONS_PATH, deadline, json=request | {"max_tokens": 1})

    def translate(
        self,
        text: str,
        source: Language,
        target: Language,
        formality: Formality,
        deadline: Deadline,
    ) -> str:
        request = self._build_request(text, build_instruction(source, target, formality))
        translation = _parse_translation(
            self._client.post(COMPLETIONS_PATH, deadline, json=request)
        )
        character_limit = BASE_CHARACTER_LIMIT + CHARACTERS_PER_UTTERANCE_BYTE * len(text.encode())
        if not 0 < len(translation) <= character_limit:
            raise EngineError(
                f"The translation has {len(translation)} characters, not 1 to {character_limit}"
            )
        return translation

    def _build_request(self, text: str, instruction: str) -> dict[str, object]:
        # Servers tokenize markers such as <|im_end|> inside a message as control tokens.
        utterance_json = json.dumps({"utterance": text}, ensure_ascii=False).replace("<", r"\u003c")
        token_limit = BASE_TOKEN_LIMIT + TOKENS_PER_UTTERANCE_BYTE * len(text.encode())
        return {
            "model": self._model,
            "messages": [
                {"role": "system", "content": instruction},
                {"role": "user", "content": utterance_json},
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": {
                    "name": "translation",
                    "strict": True,
                    "schema": TranslationReply.model_json_schema(),
                },
            },
            "temperature": 0,
            "max_tokens": min(token_limit, MAX_TOKEN_LIMIT),
            # Ollama turns reasoning off by the first field; llama.cpp and vLLM by the second.
            "reasoning_effort": "none",
            "chat_template_kwargs": {"enable_thinking": False},
        }


def _parse_translation(response_body: bytes) -> str:
    # A ValidationError quotes its input, which holds user text, so it is never chained.
    try:
        choice = Completion.model_validate_json(response_body).choices[0]
    except ValidationError:
        raise EngineError("The response is not a chat completion with content") from None
    if choice.finish_reason not in ("stop", None):
        raise EngineError("The completion was cut off: finish_reason is not 'stop'")
    try:
        return TranslationReply.model_validate_json(choice.message.content).translation
    except ValidationError:
        raise EngineError('The completion is not a JSON object {"translation": string}') from None
