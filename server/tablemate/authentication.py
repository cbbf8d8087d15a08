"""The installId is the account and its only credential."""

from dataclasses import dataclass
from typing import NoReturn
from uuid import UUID

from apiflask import APIFlask
from flask import Request
from flask_login import LoginManager, UserMixin, current_user

from tablemate.errors import ApiError

INSTALL_ID_HEADER = "X-Install-Id"
SECURITY_SCHEME = "InstallId"
"""The `security` value of `@blueprint.doc` for a view with `@login_required`."""


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = f"installId: send a UUID in the {INSTALL_ID_HEADER} header."


@dataclass(frozen=True)
class Installation(UserMixin):
    """Flask-Login's user. Any UUID is an account, so loading one needs no database."""

    id: UUID


def parse_install_id(value: str) -> UUID | None:
    """Return `value` as a UUID, ignoring letter case and outer spaces, or None if it is not one."""
    try:
        return UUID(value.strip())
    except ValueError:
        return None


def get_install_id() -> UUID:
    """Return the caller's installId. The view must have `@login_required`."""
    installation: Installation = current_user
    return installation.id


def _load_installation(request: Request) -> Installation | None:
    value = request.headers.get(INSTALL_ID_HEADER) or request.args.get("installId", "")
    install_id = parse_install_id(value)
    return Installation(install_id) if install_id else None


def _reject_request() -> NoReturn:
    raise UnauthorizedError


def init_authentication(app: APIFlask) -> None:
    login_manager = LoginManager(app)
    login_manager.session_protection = None
    login_manager.request_loader(_load_installation)
    login_manager.unauthorized_handler(_reject_request)
    app.security_schemes = {
        SECURITY_SCHEME: {"type": "apiKey", "in": "header", "name": INSTALL_ID_HEADER}
    }
