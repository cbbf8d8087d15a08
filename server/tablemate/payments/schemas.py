"""The JSON bodies of the product, checkout and webhook routes."""

from typing import Literal

from pydantic import Field

from tablemate.camel_model import CamelModel
from tablemate.entitlements.rules import ProductId


class ProductBody(CamelModel):
    id: ProductId
    amount_cents: int
    currency: str = Field(description="An ISO 4217 code.")


class ProductsBody(CamelModel):
    products: list[ProductBody]


class CheckoutRequest(CamelModel):
    product_id: ProductId


class CheckoutBody(CamelModel):
    checkout_url: str


class Payment(CamelModel):
    payment_id: str = Field(pattern=r"^[ -~]{1,255}$", description="Printable ASCII.")
    order_token: str
    amount_cents: int
    email: str | None = Field(default=None, description="The recipient of the receipt.")


class PaymentEvent(CamelModel):
    type: Literal["payment.succeeded"]
    data: Payment
