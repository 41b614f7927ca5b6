import re

from eurogauge.ecb.data_parser import ParsedSeries

# In order of preference.
TITLE_ATTRIBUTE_IDS = ("TITLE", "EXT_TITLE", "TITLE_COMPL", "COMMENT_TS")
# National accounts have up to 18 dimensions, of which these name what is measured.
NATIONAL_ACCOUNTS_ITEM_IDS = ("INSTR_ASSET", "STO")
# These omit the industry or the trade direction, which TITLE_COMPL ("<area> - <indicator> - <unit>") has.
# Other RTD series keep their TITLE, because their TITLE_COMPL can describe an earlier definition.
AMBIGUOUS_RTD_TITLE_REGEX = re.compile(r"( - .*adjusted|domestic sales|\(Community concept\))$")
NOT_APPLICABLE_CODE = "_Z"

SHORTER_PHRASES = {
    "/Euro ECB reference exchange rate": "/Euro",
    " - Historical close, average of observations through period": ", period average",
    " - Historical close, end of period": ", end of period",
    " - date of changes (raw data)": " rate (date of changes)",
    "(date of changes) - Level": "(date of changes)",
    "tenders (fixed rate)": "tenders",
}


def join_dimension_labels(series: ParsedSeries) -> str:
    _frequency_id, *other_ids = series.dimensions
    item_ids = [name for name in NATIONAL_ACCOUNTS_ITEM_IDS if name in series.dimensions]
    values = (series.dimensions[name] for name in item_ids or other_ids)
    return ", ".join(value.label for value in values if value.code != NOT_APPLICABLE_CODE)


def select_source_title(series: ParsedSeries) -> str:
    title, complement = series.get_code("TITLE"), series.get_code("TITLE_COMPL")
    if series.dataset_id == "RTD" and complement and (not title or AMBIGUOUS_RTD_TITLE_REGEX.search(title)):
        return complement.rsplit(" - ", 1)[0]
    titles = (series.get_code(attribute_id).strip() for attribute_id in TITLE_ATTRIBUTE_IDS)
    return next(filter(None, titles), None) or join_dimension_labels(series)


def remove_area_label(title: str, area_label: str) -> str:
    """Remove the label where it is a whole clause: "Japan" stays in "Bank of Japan"."""
    label, separator = re.escape(area_label), r"(?: - |[,;] )"
    return re.sub(rf"^{label}{separator}|{separator}{label}(?={separator}|$)", "", title, count=1)


def build_indicator(series: ParsedSeries, area_label: str | None) -> str:
    """Return the series' title without its area."""
    title = " ".join(select_source_title(series).split())
    if title.count('"') == 1:
        title = title.removesuffix('"')
    if area_label:
        title = remove_area_label(title, area_label)
    for phrase, replacement in SHORTER_PHRASES.items():
        title = title.replace(phrase, replacement)
    # A daily policy rate has the title of its event series.
    if series.get_code("FREQ") == "D":
        title = title.replace(" (date of changes)", "")
    # ICP gives an index and its rates of change the same title.
    if series.dataset_id == "ICP" and (variation := series.get_component("ICP_SUFFIX")):
        return title if variation.label in title else f"{title} - {variation.label}"
    return title
