from collections.abc import Callable
from typing import Any, ParamSpec, TypeVar

from flask import Flask, Request

_P = ParamSpec("_P")
_R = TypeVar("_R")

current_user: Any

class UserMixin: ...

class LoginManager:
    session_protection: str | None
    def __init__(self, app: Flask | None = None) -> None: ...
    def request_loader(self, callback: Callable[[Request], UserMixin | None]) -> object: ...
    def unauthorized_handler(self, callback: Callable[[], object]) -> object: ...

def login_required(func: Callable[_P, _R]) -> Callable[_P, _R]: ...
