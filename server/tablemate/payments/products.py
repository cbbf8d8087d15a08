"""The prices of the products."""

from babel.numbers import format_currency

from tablemate.entitlements.rules import ProductId

CURRENCY = "USD"
PRICES_IN_CENTS = {ProductId.TRIP_PASS: 499, ProductId.MONTHLY: 999, ProductId.ANNUAL: 5999}


def format_price(amount_cents: int, locale: str) -> str:
    return format_currency(amount_cents / 100, CURRENCY, locale=locale)
