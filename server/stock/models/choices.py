from django.db import models


class Category(models.TextChoices):
    CAR = "car"
    BAG = "bag"
    JEWELLERY = "jewellery"
    WATCH = "watch"
    OTHER = "other"


class Condition(models.TextChoices):
    NEW = "new"
    EXCELLENT = "excellent"
    GOOD = "good"
    FAIR = "fair"
    POOR = "poor"


class ItemStatus(models.TextChoices):
    LISTED = "listed"
    OFF_SHELF = "offShelf", "Off shelf"
    SOLD = "sold"
    RETURNED = "returned"


class BoxContent(models.TextChoices):
    BOX = "box"
    DUST_BAG = "dustBag", "Dust bag"
    RECEIPT = "receipt"
    CERTIFICATE = "certificate"
    CARDS = "cards"
    STRAP = "strap"


class Actor(models.TextChoices):
    MERCHANT = "merchant"
    MARKETPLACE = "marketplace"


class PickListField(models.TextChoices):
    BRAND = "brand"
    MODEL = "model"
    MATERIAL = "material"
