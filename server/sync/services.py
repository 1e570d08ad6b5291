from contextlib import suppress
from typing import Any
from uuid import UUID

import orjson
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.models import Business, Member
from accounts.revisions import lock_active_business, notify_business_changed
from config.api.errors import get_error_codes
from stock.errors import ItemConflictError
from stock.models import Actor, Item
from stock.records import ItemRecord, load_record
from stock.serializers.fields import parse_uuid
from stock.services.actions import Action
from stock.services.items import create_item, update_item
from stock.services.statuses import delete_item, relist_item, take_off_item
from sync.models import OperationResult, Outcome
from sync.serializers import parse_operation


@transaction.atomic
def apply_operations(member: Member, operations: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """Apply `operations`, given as JSON values, in order. Returns one JSON result for each.

    A push is one transaction, so an item that was relisted and taken off again while the phone
    was offline is never for sale in between.
    """
    business = lock_active_business(member.business_id)
    initial_revision = business.revision
    results = [_apply_once(business, member, operation) for operation in operations]
    if business.revision != initial_revision:
        notify_business_changed(business.id)
    return results


def _apply_once(business: Business, member: Member, data: dict[str, Any]) -> dict[str, Any]:
    client_id = parse_uuid(data["clientId"])
    if client_id is None:
        result = OperationResult(outcome=Outcome.REJECTED, errors={"clientId": ["invalid"]})
        return _serialize_result(data["clientId"], result, None)
    with suppress(OperationResult.DoesNotExist):
        result = OperationResult.objects.get(business_id=business.id, client_id=client_id)
        return _serialize_result(data["clientId"], result, _get_item_document(result))

    result = OperationResult(
        business_id=business.id, client_id=client_id, item_id=parse_uuid(data.get("itemId"))
    )
    document = None
    try:
        document = _apply_operation(business, member, parse_operation(data)).item.document
        result.outcome = Outcome.APPLIED
    except ItemConflictError as error:
        result.outcome, result.conflict = Outcome.CONFLICT, error.conflict
    except ValidationError as error:
        result.outcome, result.errors = Outcome.REJECTED, get_error_codes(error.detail)
    result.save()
    return _serialize_result(data["clientId"], result, document or _get_item_document(result))


def _apply_operation(business: Business, member: Member, operation: dict[str, Any]) -> ItemRecord:
    action = Action(
        actor=Actor.MERCHANT,
        member_email=member.email,
        at=min(operation["updatedAt"], timezone.now()),
        event_id=operation["clientId"],
    )
    if operation["type"] == "createItem":
        return create_item(business, operation["itemId"], action, operation["fields"])
    record = _load_target(business, operation["itemId"])
    match operation["type"]:
        case "updateItem":
            update_item(business, record, action, operation["fields"], operation["previousFields"])
        case "takeOffItem":
            take_off_item(business, record, action)
        case "relistItem":
            relist_item(business, record, action, operation["previousEventId"])
        case "deleteItem":
            delete_item(business, record, action)
    return record


def _load_target(business: Business, item_id: UUID) -> ItemRecord:
    try:
        return load_record(business.id, item_id)
    except Item.DoesNotExist as error:
        raise ValidationError({"itemId": [str(error)]}, code="does_not_exist") from error


def _get_item_document(result: OperationResult) -> str | None:
    if result.item_id is None:
        return None
    items = Item.objects.filter(business_id=result.business_id, id=result.item_id)
    return items.values_list("document", flat=True).first()


def _serialize_result(
    client_id: str, result: OperationResult, document: str | None
) -> dict[str, Any]:
    body = {
        "clientId": client_id,
        "outcome": result.outcome,
        "item": orjson.Fragment(document) if document else None,
    }
    if result.conflict:
        body["conflict"] = result.conflict
    if result.errors:
        body["errors"] = result.errors
    return body
