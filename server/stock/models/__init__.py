from stock.models.choices import Actor, BoxContent, Category, Condition, ItemStatus, PickListField
from stock.models.history import ItemViews, PriceEvent, Sale, StatusEvent
from stock.models.items import CarDetails, Item, LuxuryDetails, Photo
from stock.models.maintenance import Restore, UnreferencedBlob
from stock.models.pick_lists import PickList, PickListVersion

__all__ = [
    "Actor",
    "BoxContent",
    "CarDetails",
    "Category",
    "Condition",
    "Item",
    "ItemStatus",
    "ItemViews",
    "LuxuryDetails",
    "Photo",
    "PickList",
    "PickListField",
    "PickListVersion",
    "PriceEvent",
    "Restore",
    "Sale",
    "StatusEvent",
    "UnreferencedBlob",
]
