"""Business values as mail and the back office show them."""

from decimal import Decimal

from accounts.models import Sector


def format_margin(margin_pct: Decimal | None) -> str:
    return "Not agreed" if margin_pct is None else f"{margin_pct.normalize():f}%"


def format_sectors(sectors: list[str]) -> str:
    return ", ".join(str(Sector(sector).label) for sector in sectors)
