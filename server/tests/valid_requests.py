import re

from django.core import mail

from accounts.services.sign_in import send_sign_in_code
from accounts.tests.factories import MemberFactory
from stock.tests.factories import ORDER_ID, build_jpeg, build_take_off, create_item
from stock.tests.helpers import build_item_views

APPLICATION = {"name": "Ubi Auto", "registrationNo": "53000001A", "sectors": ["usedCars"]}


def build_valid_request(route, owner, listed_item):
    """Return the parameters with which `route` succeeds on the records of `owner`."""
    match route:
        case "POST /auth/code":
            return build_request({"email": owner.email})
        case "POST /auth/verify":
            return build_request(request_code(owner.email))
        case "POST /applications":
            return build_request(APPLICATION | request_code("applicant@dealer.example"))
        case "POST /members":
            return build_request({"email": "invited@dealer.example"})
        case "DELETE /members/{member_id}":
            return build_request(member_id=MemberFactory(business=owner.business, role="staff").id)
        case "POST /members/{member_id}/join":
            return build_request(member_id=owner.id)
        case "POST /sync":
            return build_request({"operations": [build_take_off(listed_item.id)]})
        case "PUT /photos/{id}":
            return build_request(build_jpeg(), id=create_item(owner, "uploading").photos.get().uuid)
        case "GET /blobs/{key}" | "GET /blobs/{key}/thumbnail":
            return build_request(key=listed_item.photos.get().blob_key)
        case "GET /marketplace/listings/{id}":
            return build_request(id=listed_item.id)
        case "POST /marketplace/items/{id}/sale":
            sale = {"orderId": ORDER_ID, "retailPrice": listed_item.retail_price}
            return build_request(sale, id=listed_item.id)
        case "POST /marketplace/items/{id}/return":
            return build_request({"orderId": ORDER_ID}, id=create_item(owner, "sold").id)
        case "PUT /marketplace/views":
            return build_request({"itemViews": [build_item_views(listed_item.id, 12)]})
        case "PATCH /marketplace/businesses/{id}":
            return build_request({"marginPct": 20}, id=owner.business_id)
    return build_request()


def build_request(body=None, **path_parameters):
    request = {"path_parameters": {name: str(value) for name, value in path_parameters.items()}}
    return request | {"body": body} if body else request


def request_code(email):
    send_sign_in_code(email)
    return {"email": email, "code": re.search(r"\d{6}", mail.outbox[-1].body).group()}
