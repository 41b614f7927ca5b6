"""Short and true units. The ECB often gives a growth rate or an index the unit of the underlying amount."""

import re
from dataclasses import dataclass

from eurogauge.ecb.data_parser import ParsedSeries
from eurogauge.keys import parse_key_pattern

MULTIPLIER_NAMES = {3: "thousand", 6: "million", 9: "billion", 12: "trillion"}


@dataclass(frozen=True)
class Unit:
    base_label: str
    multiplier: int = 0
    currency: str | None = None

    @property
    def is_percentage(self) -> bool:
        return self.base_label.startswith("%")

    @property
    def label(self) -> str:
        if self.multiplier == 0:
            return self.base_label
        if self.multiplier not in MULTIPLIER_NAMES:
            return f"{self.base_label}, in units of {10**self.multiplier:,}"
        name = MULTIPLIER_NAMES[self.multiplier]
        return (
            f"{self.currency} {name}" if self.base_label == self.currency else f"{self.base_label}, {name}s"
        )


YEAR_ON_YEAR = "% year on year"
PERCENT_CHANGE = "% change"
PERCENT_PER_YEAR = "% per year"
PERCENTAGE_POINTS = "Percentage points"

# Components whose label says whether the values are a growth rate.
VARIATION_ID_REGEX = re.compile(r"TRANSFORMATION|SERIES_DENOM|DATA_TYPE_FM|\w+_SUFFIX")
POINTS_LABEL_REGEX = re.compile(r"contribution to .*growth rate|in percentage points", re.IGNORECASE)
GROWTH_LABEL_REGEX = re.compile(r"growth rate|rate of change|percentage change", re.IGNORECASE)
ANNUAL_GROWTH_LABEL_REGEX = re.compile(r"annual (growth rate|rate of change)", re.IGNORECASE)
GROWTH_UNITS_BY_FREQUENCY_AND_TRANSFORMATION = {
    ("A", "G1"): YEAR_ON_YEAR,
    ("Q", "G1"): "% quarter on quarter",
    ("Q", "G4"): YEAR_ON_YEAR,
    ("M", "G1"): "% month on month",
    ("M", "G12"): YEAR_ON_YEAR,
}

PERCENT_UNITS_BY_CODE_REGEX = {
    re.compile(r"PC|PCT|PT"): "%",
    re.compile(r"PA|PCPA|RT"): PERCENT_PER_YEAR,
    re.compile(r"\w+_R_B1GQ(_CY)?"): "% of GDP",
    re.compile(r"\w+_R_B1G(_CY)?"): "% of gross value added",
    re.compile(r"\w+_R_B1N(_CY)?"): "% of net value added",
    re.compile(r"\w+_R_B6GA?(_CY)?"): "% of disposable income",
}
# For series whose unit code does not say what the percentage refers to.
GENERIC_PERCENT_CODES = {"", "PC", "PT", "UNITS"}
PERCENT_UNITS_BY_KEY_PATTERN = {
    parse_key_pattern("EST...CR+R25+R75+WT"): PERCENT_PER_YEAR,
    parse_key_pattern("IRS"): PERCENT_PER_YEAR,
    parse_key_pattern("LFSI....UNEHRT..."): "% of labour force",
    parse_key_pattern("RTD.....F"): "%",
}

INDEX_CODES = {"IX", "IX_R_LE"}
# With an index base these are indices. Other units, such as USD, can have a base that does not apply.
DIMENSIONLESS_CODES = {"", "PN", "PO", "POINTS", "PURE_NUMB", "UNITS", "UT"}

DOMESTIC_CURRENCY_CODES = {"NATCUR", "XDC", "XDF", "XDM", "XDN"}
# Every other code of three letters is a currency.
NON_CURRENCY_CODES = {"PPS", "XAG", "XAU", "XGO", "XPD", "XPT", "XRH", "XXX"}
UNIT_LABELS_BY_CODE = {"PN": "Number", "PURE_NUMB": "Number", "UNITS": "Units", "UT": "Units"}
BILATERAL_RATE_TYPES = {"CR00", "F01M", "F03M", "F06M", "F12M", "IR00", "OF00", "RR00", "SP00"}
# AME states its units as text, such as "Mrd EURO-ATS" for billions of euros converted from schillings.
AME_BILLIONS_REGEX = re.compile(r"Mrd (?:ECU/)?([A-Z]{3})(?:O|O-[A-Z]{3})?")


def find_growth_unit(series: ParsedSeries, unit_code: str) -> str | None:
    components = series.attributes | series.dimensions
    variation = " ".join(
        value.label for name, value in components.items() if VARIATION_ID_REGEX.fullmatch(name)
    )
    frequency, transformation = series.get_code("FREQ"), series.get_code("TRANSFORMATION")
    if POINTS_LABEL_REGEX.search(variation):
        return PERCENTAGE_POINTS
    if transformation == "GY" or ANNUAL_GROWTH_LABEL_REGEX.search(variation):
        return YEAR_ON_YEAR
    if unit := GROWTH_UNITS_BY_FREQUENCY_AND_TRANSFORMATION.get((frequency, transformation)):
        return unit
    if GROWTH_LABEL_REGEX.search(variation):
        return PERCENT_CHANGE
    if unit_code == "PCCH":
        return YEAR_ON_YEAR if ANNUAL_GROWTH_LABEL_REGEX.search(series.get_code("TITLE")) else PERCENT_CHANGE
    return None


def find_exchange_rate_unit(series: ParsedSeries) -> str | None:
    if series.get_code("EXR_TYPE") not in BILATERAL_RATE_TYPES:
        return None
    denominator = series.get_code("CURRENCY_DENOM")
    return f"{series.get_code('CURRENCY')} per {'euro' if denominator == 'EUR' else denominator}"


def expand_year(two_digits: str) -> str:
    return f"19{two_digits}" if int(two_digits) >= 70 else f"20{two_digits}"


def format_index_base(text: str) -> str:
    """Spell out bases such as "99Q1=100" and "Dec10 = 100"."""
    text = re.sub(r"^(\d\d)(Q\d)", lambda match: f"{expand_year(match[1])} {match[2]}", text)
    text = re.sub(r"^([A-Za-z]{3})(\d\d)\b", lambda match: f"{match[1]} {expand_year(match[2])}", text)
    return re.sub(r"\s*=\s*", " = ", text)


def find_index_unit(series: ParsedSeries, unit_code: str) -> str | None:
    base = format_index_base(series.get_code("UNIT_INDEX_BASE").strip())
    has_base = base.endswith("= 100")
    is_notional_stock_index = series.get_code("DATA_TYPE") == "I" and unit_code == "EUR"
    if unit_code in INDEX_CODES or is_notional_stock_index or (has_base and unit_code in DIMENSIONLESS_CODES):
        return f"Index, {base}" if has_base else "Index"
    return None


def find_percent_unit(series_key: str, unit_code: str) -> str | None:
    for pattern, unit in PERCENT_UNITS_BY_KEY_PATTERN.items():
        if unit_code in GENERIC_PERCENT_CODES and pattern.matches_key(series_key):
            return unit
    for regex, unit in PERCENT_UNITS_BY_CODE_REGEX.items():
        if regex.fullmatch(unit_code):
            return unit
    return None


def build_amount_unit(code: str, label: str, multiplier: int) -> Unit:
    if match := AME_BILLIONS_REGEX.fullmatch(code):
        return build_amount_unit(match[1], match[1], multiplier=9)
    if code in DOMESTIC_CURRENCY_CODES:
        return Unit("Domestic currency", multiplier, currency="XDC")
    if re.fullmatch(r"[A-Z]{3}", code) and code not in NON_CURRENCY_CODES:
        return Unit(code, multiplier, currency=code)
    short_label = re.sub(r" \(incl[^)]*\)| deprecated$", "", label)
    return Unit(UNIT_LABELS_BY_CODE.get(code, short_label), multiplier)


def resolve_unit(series: ParsedSeries) -> Unit:
    declared = next(filter(None, map(series.get_component, ("UNIT", "UNIT_MEASURE", "EXT_UNIT"))), None)
    code, label = (declared.code, declared.label) if declared else ("", "Unit not stated")
    # UNIT_MULT applies to amounts only. GDP growth has UNIT_MULT=1, although its values are percentages.
    unscaled_unit = (
        find_growth_unit(series, code)
        or find_exchange_rate_unit(series)
        or find_index_unit(series, code)
        or find_percent_unit(series.key, code)
    )
    if unscaled_unit:
        return Unit(unscaled_unit)
    return build_amount_unit(code, label, int(series.get_code("UNIT_MULT") or 0))
