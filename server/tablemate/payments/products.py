"""The products on sale and their prices."""

from dataclasses import dataclass

from babel.numbers import format_currency

from tablemate.entitlements.rules import (
    FAIR_USE_SECONDS_PER_MONTH,
    PASS_SECONDS,
    PASS_VALIDITY,
    ProductId,
)

CURRENCY = "USD"


@dataclass(frozen=True)
class Product:
    """A product, with the text that the checkout page and the receipt show."""

    id: ProductId
    amount_cents: int
    name: str
    summary: str
    terms: str


_FAIR_USE_TERMS = f"Fair use: {FAIR_USE_SECONDS_PER_MONTH // 60} minutes a month."

PRODUCTS = {
    product.id: product
    for product in (
        Product(
            id=ProductId.TRIP_PASS,
            amount_cents=499,
            name="Trip Pass",
            summary=f"{PASS_SECONDS // 60} minutes for {PASS_VALIDITY.days} days",
            terms=f"Unused minutes expire after {PASS_VALIDITY.days} days.",
        ),
        Product(
            id=ProductId.MONTHLY,
            amount_cents=999,
            name="Monthly plan",
            summary="Unlimited minutes for one month",
            terms=_FAIR_USE_TERMS,
        ),
        Product(
            id=ProductId.ANNUAL,
            amount_cents=5999,
            name="Annual plan",
            summary="Unlimited minutes for one year",
            terms=_FAIR_USE_TERMS,
        ),
    )
}


def format_price(amount_cents: int) -> str:
    return format_currency(amount_cents / 100, CURRENCY, locale="en_US")
