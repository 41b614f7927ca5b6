"""Geography dimensions and short area names."""

import re
from collections.abc import Collection

EU_COUNTRY_CODES = (
    "AT", "BE", "BG", "CY", "CZ", "DE", "DK", "EE", "ES", "FI", "FR", "GR", "HR", "HU",
    "IE", "IT", "LT", "LU", "LV", "MT", "NL", "PL", "PT", "RO", "SE", "SI", "SK",
)  # fmt: skip
# U2 has a changing composition. I1 to I10 have fixed ones, from 11 to 21 members.
EURO_AREA_CODES = ("U2", *(f"I{number}" for number in range(1, 11)))

# In order of precedence. COUNT_AREA is the primary dimension only in a dataset that has no other.
PRIMARY_DIMENSION_IDS = ("REF_AREA", "AME_REF_AREA", "HOLDER_AREA", "COUNT_AREA")
SECONDARY_DIMENSION_IDS = (
    "AREA_DEFINITION",
    "COLL_ISSUER_AREA",
    "COUNTERPART_AREA",
    "ISSUER_AREA",
    "TRMNL_LCTN",
)

AREA_NAMES_BY_CODE = {"CZ": "Czechia", "KR": "South Korea", "RU": "Russia", "U2": "Euro area"}

# The meaning of an aggregate's code depends on the codelist, so aggregates are recognised by label.
FIXED_COMPOSITION = r"\(fixed composition\)(?: as of \d+ \w+ \d{4})?(?: \(brexit\))?"
AREA_NAMES_BY_LABEL_REGEX = {
    re.compile(rf"Euro area (\d+) {FIXED_COMPOSITION}"): r"Euro area (\1)",
    re.compile(r"Euro area \(moving concept .*\)"): "Euro area",
    # These 27 members include the United Kingdom and exclude Croatia.
    re.compile(r"EU ?27 \(fixed composition\) as of 1 January 2007"): "EU (27, 2007)",
    re.compile(rf"EU ?(\d+) {FIXED_COMPOSITION}"): r"EU (\1)",
    re.compile(r"EU (\(changing composition\)|\([^)]*\) changing composition)"): "EU",
    re.compile(r"World \(all (areas|entities)[^)]*\)"): "World",
}


def is_geography_dimension(dimension_id: str) -> bool:
    return dimension_id in PRIMARY_DIMENSION_IDS or dimension_id in SECONDARY_DIMENSION_IDS


def find_area_dimension_id(dimension_ids: Collection[str]) -> str | None:
    return next((candidate for candidate in PRIMARY_DIMENSION_IDS if candidate in dimension_ids), None)


def get_area_name(code: str, label: str) -> str:
    for regex, template in AREA_NAMES_BY_LABEL_REGEX.items():
        if match := regex.fullmatch(label):
            return match.expand(template)
    return AREA_NAMES_BY_CODE.get(code, label)
