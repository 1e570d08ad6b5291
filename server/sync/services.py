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
from stock.models import Actor
from stock.records import load_records
from stock.serializers.fields import parse_uuid
from stock.services.actions import Action
from stock.services.items import create_item, update_item
from stock.services.statuses import delete_item, relist_item, take_off_item
from sync.models import OperationResult, Outcome
from sync.serializers import parse_operation

JsonObject = dict[str, Any]


@transaction.atomic
def apply_operations(member: Member, operations: list[JsonObject]) -> list[JsonObject]:
    """Apply unvalidated `operations` in order, and return the result of each.

    A push is one transaction, so an item that was relisted and taken off again while the phone
    was offline is never for sale in between.
    """
    business = lock_active_business(member.business_id)
    initial_revision = business.revision
    push = Push(business, member, operations)
    results = [push.apply_once(operation) for operation in operations]
    push.save_results()
    if business.revision != initial_revision:
        notify_business_changed(business.id)
    return results


class Push:
    """The items and earlier results that `operations` name, loaded once under the lock."""

    def __init__(self, business: Business, member: Member, operations: list[JsonObject]) -> None:
        self.business = business
        self.member = member
        earlier_results = OperationResult.objects.filter(
            business_id=business.id, client_id__in=_collect_uuids(operations, "clientId")
        )
        self.results = {result.client_id: result for result in earlier_results}
        item_ids = _collect_uuids(operations, "itemId")
        item_ids += [result.item_id for result in earlier_results if result.item_id]
        self.records = load_records(business.id, item_ids)

    def apply_once(self, data: JsonObject) -> JsonObject:
        client_id = parse_uuid(data["clientId"])
        if client_id is None:
            result = OperationResult(outcome=Outcome.REJECTED, errors={"clientId": ["invalid"]})
        elif client_id in self.results:
            result = self.results[client_id]
        else:
            result = self.results[client_id] = self._run_operation(client_id, data)
        return {"clientId": data["clientId"], **self._serialize_result(result)}

    def save_results(self) -> None:
        OperationResult.objects.bulk_create(
            result for result in self.results.values() if result.pk is None
        )

    def _run_operation(self, client_id: UUID, data: JsonObject) -> OperationResult:
        result = OperationResult(
            business_id=self.business.id,
            client_id=client_id,
            item_id=parse_uuid(data.get("itemId")),
            outcome=Outcome.APPLIED,
        )
        try:
            self._dispatch_operation(parse_operation(data))
        except ItemConflictError as error:
            result.outcome, result.conflict = Outcome.CONFLICT, error.conflict
        except ValidationError as error:
            result.outcome, result.errors = Outcome.REJECTED, get_error_codes(error.detail)
        return result

    def _dispatch_operation(self, operation: JsonObject) -> None:
        business, item_id = self.business, operation["itemId"]
        action = Action(
            actor=Actor.MERCHANT,
            member_email=self.member.email,
            at=min(operation["updatedAt"], timezone.now()),
            event_id=operation["clientId"],
        )
        if operation["type"] == "createItem":
            self.records[item_id] = create_item(business, item_id, action, operation["fields"])
            return
        record = self.records.get(item_id)
        if record is None:
            raise ValidationError({"itemId": [f"Unknown itemId {item_id}."]}, "does_not_exist")
        match operation["type"]:
            case "updateItem":
                fields, previous_fields = operation["fields"], operation["previousFields"]
                update_item(business, record, action, fields, previous_fields)
            case "takeOffItem":
                take_off_item(business, record, action)
            case "relistItem":
                relist_item(business, record, action, operation["previousEventId"])
            case "deleteItem":
                delete_item(business, record, action)

    def _serialize_result(self, result: OperationResult) -> JsonObject:
        body: JsonObject = {"outcome": result.outcome}
        if result.conflict:
            body["conflict"] = result.conflict
        if result.errors:
            body["errors"] = result.errors
        record = self.records.get(result.item_id) if result.item_id else None
        body["item"] = orjson.Fragment(record.item.document) if record else None
        return body


def _collect_uuids(operations: list[JsonObject], key: str) -> list[UUID]:
    return [uuid for operation in operations if (uuid := parse_uuid(operation.get(key)))]
