"""An amount is an integer of minor units, with the ISO 4217 exponent of its currency."""

from decimal import Decimal

from babel.numbers import format_currency, get_currency_symbol

MAX_AMOUNT = 100_000_000_000

# Babel's own precision follows CLDR, which differs from ISO 4217 for HUF, IDR and others.
CURRENCIES_BY_EXPONENT = {
    0: "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF",
    3: "BHD IQD JOD KWD LYD OMR TND",
    4: "CLF UYW",
}
EXPONENTS = {
    currency: exponent
    for exponent, currencies in CURRENCIES_BY_EXPONENT.items()
    for currency in currencies.split()
}


def get_currency_exponent(currency: str) -> int:
    return EXPONENTS.get(currency, 2)


def format_money(amount: int, currency: str) -> str:
    exponent = get_currency_exponent(currency)
    # Like the app's Intl.NumberFormat, separate a symbol that ends in a letter from the digits.
    gap = "\N{NO-BREAK SPACE}" if get_currency_symbol(currency, "en_US")[-1].isalpha() else ""
    pattern = f"¤{gap}#,##0.{'0' * exponent}".removesuffix(".")
    value = Decimal(amount).scaleb(-exponent)
    return format_currency(value, currency, pattern, locale="en_US", currency_digits=False)
