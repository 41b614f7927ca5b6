import re

from eurogauge.ecb.data_parser import ParsedSeries

# In order of preference. STO is the dimension that names a national accounts item.
TITLE_COMPONENT_IDS = ("TITLE", "EXT_TITLE", "TITLE_COMPL", "COMMENT_TS", "STO")
# These omit the industry or the trade direction, which TITLE_COMPL ("<area> - <indicator> - <unit>") has.
# Other RTD series keep their TITLE, because their TITLE_COMPL can describe an earlier definition.
AMBIGUOUS_RTD_TITLE_REGEX = re.compile(r"( - .*adjusted|\(Community concept\))$")
NOT_APPLICABLE_CODE = "_Z"

SHORTER_PHRASES = {
    "/Euro ECB reference exchange rate": "/Euro",
    " - Historical close, average of observations through period": ", period average",
    " - Historical close, end of period": ", end of period",
    " - date of changes (raw data)": " rate (date of changes)",
    "(date of changes) - Level": "(date of changes)",
    "tenders (fixed rate)": "tenders",
}


def select_source_title(series: ParsedSeries) -> str:
    complement = series.get_code("TITLE_COMPL")
    if (
        series.dataset_id == "RTD"
        and complement
        and AMBIGUOUS_RTD_TITLE_REGEX.search(series.get_code("TITLE"))
    ):
        return complement.rsplit(" - ", 1)[0]
    for component in map(series.get_component, TITLE_COMPONENT_IDS):
        if component and component.label.strip():
            return component.label
    _frequency, *dimensions = series.dimensions.values()
    return ", ".join(dimension.label for dimension in dimensions if dimension.code != NOT_APPLICABLE_CODE)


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
