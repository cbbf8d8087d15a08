"""The content of the receipt."""

from flask import render_template
from pydantic import BaseModel

from tablemate.clock import get_current_time
from tablemate.entitlements.rules import ProductId
from tablemate.entitlements.schemas import EntitlementBody
from tablemate.payments.messages import DEFAULT_LOCALE, MESSAGES_BY_LOCALE
from tablemate.payments.orders import Order
from tablemate.payments.products import format_price
from tablemate.payments.schemas import Payment


class Receipt(BaseModel):
    """A plain-text mail, ready to send."""

    recipient: str
    subject: str
    body: str


def create_receipt(
    recipient: str, payment: Payment, order: Order, entitlement: EntitlementBody
) -> Receipt:
    """Return the receipt of `payment`, where `entitlement` includes the purchase."""
    product = MESSAGES_BY_LOCALE[DEFAULT_LOCALE][order.product_id]
    is_pass = order.product_id is ProductId.TRIP_PASS
    valid_until = entitlement.pass_expires_at if is_pass else entitlement.plan_renews_at
    body = render_template(
        "receipt.txt",
        product=product,
        price=format_price(order.amount_cents, DEFAULT_LOCALE),
        payment_id=payment.payment_id,
        paid_at=get_current_time(),
        valid_until=valid_until,
        restore_code=order.install_id,
    )
    return Receipt(
        recipient=recipient, subject=f"Your Tablemate receipt: {product['name']}", body=body
    )
