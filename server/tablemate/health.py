"""The route that a load balancer polls."""

from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from tablemate.camel_model import CamelModel
from tablemate.database import db

blueprint = APIBlueprint("health", __name__)


class HealthResponse(CamelModel):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Answer 200 if the database does."""
    with db.engine.connect() as connection:
        connection.execute(select(1))
    return HealthResponse(status="ok")
