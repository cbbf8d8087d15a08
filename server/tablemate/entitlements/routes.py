"""The route that reads an entitlement."""

from apiflask import APIBlueprint
from flask_login import login_required

from tablemate.authentication import SECURITY_SCHEME, get_install_id
from tablemate.entitlements.schemas import EntitlementBody
from tablemate.entitlements.service import read_entitlement
from tablemate.rate_limits import limit_requests

blueprint = APIBlueprint("entitlements", __name__, tag="Billing", url_prefix="/v1")


@blueprint.get("/entitlement")
@blueprint.doc(security=SECURITY_SCHEME)
@login_required
@limit_requests(per_install="120/minute", per_address="1200/minute")
@blueprint.output(EntitlementBody)
def get_entitlement() -> EntitlementBody:
    """Read the caller's entitlement.

    The query parameter `installId` may replace the header. An unknown installId gets the
    entitlement of a new installation, and nothing is stored.
    """
    return read_entitlement(get_install_id())
