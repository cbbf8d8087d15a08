"""The routes that list the products and start a checkout."""

from apiflask import APIBlueprint
from flask import url_for
from flask_login import login_required

from tablemate.authentication import SECURITY_SCHEME, get_install_id
from tablemate.payments.gateway import require_gateway
from tablemate.payments.orders import Order, encode_order
from tablemate.payments.products import CURRENCY, PRICES_IN_CENTS
from tablemate.payments.schemas import CheckoutBody, CheckoutRequest, ProductBody, ProductsBody
from tablemate.rate_limits import limit_requests

blueprint = APIBlueprint("payments", __name__, tag="Payments", url_prefix="/v1")


@blueprint.get("/products")
@limit_requests(per_address="1200/minute")
@blueprint.output(ProductsBody)
def list_products() -> ProductsBody:
    """List the products and their prices."""
    return ProductsBody(
        products=[
            ProductBody(id=product_id, amount_cents=amount_cents, currency=CURRENCY)
            for product_id, amount_cents in PRICES_IN_CENTS.items()
        ]
    )


@blueprint.post("/checkout")
@blueprint.doc(security=SECURITY_SCHEME, responses=[503])
@login_required
@limit_requests(per_install="30/minute", per_address="300/minute")
@blueprint.input(CheckoutRequest, arg_name="body")
@blueprint.output(CheckoutBody)
def create_checkout(body: CheckoutRequest) -> CheckoutBody:
    """Create the URL of the checkout page for a product.

    The flow ends on /checkout/complete, /checkout/cancelled or /checkout/failed. Only the webhook
    grants the purchase.
    """
    require_gateway()
    order = Order(
        install_id=get_install_id(),
        product_id=body.product_id,
        amount_cents=PRICES_IN_CENTS[body.product_id],
    )
    checkout_url = url_for("checkout.show_order", order_token=encode_order(order), _external=True)
    return CheckoutBody(checkout_url=checkout_url)
