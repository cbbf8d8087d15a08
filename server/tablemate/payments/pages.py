"""The HTML pages that the app shows in its WebView. None of them changes an entitlement."""

from apiflask import APIBlueprint
from flask import Response, render_template, url_for

from tablemate.payments.gateway import PaymentRequest, PaymentsUnavailableError, require_gateway
from tablemate.payments.messages import MESSAGES_BY_LOCALE, select_locale
from tablemate.payments.orders import InvalidOrderError, decode_order
from tablemate.payments.products import CURRENCY, format_price
from tablemate.rate_limits import limit_requests

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; base-uri 'none'; "
        "form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

blueprint = APIBlueprint(
    "checkout",
    __name__,
    enable_openapi=False,
    url_prefix="/checkout",
    static_folder="static",
    template_folder="templates",
)


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    return response


@blueprint.get("/orders/<order_token>")
@limit_requests(per_address="300/minute")
def show_order(order_token: str) -> str:
    gateway = require_gateway()
    order = decode_order(order_token)
    payment_request = PaymentRequest(
        order_token=order_token,
        product_id=order.product_id,
        amount_cents=order.amount_cents,
        currency=CURRENCY,
        return_url=url_for(".show_complete", _external=True),
        cancel_url=url_for(".show_cancelled", _external=True),
        failure_url=url_for(".show_failed", _external=True),
    )
    locale = select_locale()
    return render_template(
        "checkout/order.html",
        locale=locale,
        text=MESSAGES_BY_LOCALE[locale]["order"],
        product=MESSAGES_BY_LOCALE[locale][order.product_id],
        price=format_price(order.amount_cents, locale),
        payment_url=gateway.create_payment_url(payment_request),
    )


@blueprint.get("/complete")
def show_complete() -> str:
    return _render_result("complete", icon="check")


@blueprint.get("/cancelled")
def show_cancelled() -> str:
    return _render_result("cancelled", icon="close")


@blueprint.get("/failed")
def show_failed() -> str:
    return _render_result("failed", icon="alert")


@blueprint.errorhandler(InvalidOrderError)
def show_invalid_order(error: InvalidOrderError) -> tuple[str, int]:
    return _render_result("invalidOrder", icon="alert"), 404


@blueprint.errorhandler(PaymentsUnavailableError)
def show_payments_unavailable(error: PaymentsUnavailableError) -> tuple[str, int]:
    return _render_result("unavailable", icon="alert"), error.status_code


def _render_result(message_group: str, icon: str) -> str:
    locale = select_locale()
    text = MESSAGES_BY_LOCALE[locale][message_group]
    return render_template("checkout/result.html", locale=locale, text=text, icon=icon)
