from decimal import ROUND_HALF_UP, Decimal

# ISO 4217 currencies whose minor unit is not one hundredth.
CURRENCY_DECIMALS = {
    **dict.fromkeys(["BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW"], 0),
    **dict.fromkeys(["PYG", "RWF", "UGX", "VND", "VUV", "XAF", "XOF", "XPF"], 0),
    **dict.fromkeys(["BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"], 3),
}


def calculate_retail_price(own_price: int, margin_pct: Decimal) -> int:
    return int((own_price * (100 + margin_pct) / 100).to_integral_value(ROUND_HALF_UP))


def convert_to_major_units(amount: int, currency: str) -> Decimal:
    return Decimal(amount).scaleb(-CURRENCY_DECIMALS.get(currency, 2))


def format_price(amount: int, currency: str) -> str:
    """Format minor units as "SGD 115,000" or "SGD 22.99"."""
    major_units = convert_to_major_units(amount, currency)
    return f"{currency} {major_units if major_units % 1 else int(major_units):,}"
