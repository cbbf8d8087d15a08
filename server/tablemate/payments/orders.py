"""Orders. An order is not stored: its encrypted token travels through the payment processor."""

from uuid import UUID

from pydantic import BaseModel

from tablemate.entitlements.rules import ProductId
from tablemate.errors import ApiError
from tablemate.tokens import InvalidTokenError, decode_token, encode_token

ORDER_TOKEN_PURPOSE = "order"


class InvalidOrderError(ApiError):
    status_code = 422
    code = "invalidOrder"
    message = "orderToken: not issued by this server."


class Order(BaseModel):
    """A product for an installation, at the price that was shown at checkout.

    Order tokens do not expire, so a field added later needs a default.
    """

    install_id: UUID
    product_id: ProductId
    amount_cents: int


def encode_order(order: Order) -> str:
    return encode_token(order, ORDER_TOKEN_PURPOSE)


def decode_order(order_token: str) -> Order:
    """Return the order in `order_token`, or raise `InvalidOrderError`."""
    try:
        return decode_token(order_token, Order, ORDER_TOKEN_PURPOSE)
    except InvalidTokenError:
        raise InvalidOrderError from None
