"""HTTP calls that the stock, sync and marketplace tests share."""

import json
from datetime import timedelta

from django.utils import timezone

from stock.models import Item
from stock.tests.factories import ORDER_ID, build_jpeg


def send_push(client, body):
    # json.dumps escapes lone surrogates as JavaScript does; DRF's test renderer cannot encode them.
    return client.post("/sync", json.dumps(body), content_type="application/json")


def push_operations(client, *operations):
    response = send_push(client, {"operations": operations})
    assert response.status_code == 200, response.content
    return response.json()["results"]


def push_operation(client, operation):
    [result] = push_operations(client, operation)
    return result


def pull_page(client, cursor=None):
    response = client.get("/sync", {"since": cursor} if cursor else {})
    assert response.status_code == 200, response.content
    return response.json()


def pull_all_pages(client, cursor=None):
    pages = [pull_page(client, cursor)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(client, pages[-1]["cursor"]))
    return pages


def upload_photo(client, photo_id, content=None):
    content = build_jpeg() if content is None else content
    return client.put(f"/photos/{photo_id}", content, content_type="image/jpeg")


def sell_item(client, item, order_id=ORDER_ID, **overrides):
    body = {"orderId": order_id, "retailPrice": item.retail_price, **overrides}
    return client.post(f"/marketplace/items/{item.id}/sale", body)


def return_item(client, item, order_id=ORDER_ID):
    return client.post(f"/marketplace/items/{item.id}/return", {"orderId": order_id})


def build_item_views(item_id, count, weeks_ago=0):
    today = timezone.now().date()
    week_start = today - timedelta(days=today.weekday(), weeks=weeks_ago)
    return {"itemId": str(item_id), "weekStart": week_start.isoformat(), "count": count}


def put_item_views(client, *item_views):
    return client.put("/marketplace/views", {"itemViews": item_views})


def get_document(item):
    return json.loads(Item.objects.get(id=item.id).document)


def get_last_event_id(item):
    return get_document(item)["statusEvents"][-1]["id"]


def list_transitions(document):
    return [(event["from"], event["to"]) for event in document["statusEvents"]]
