from eurogauge.datasets.names import SUCCESSOR_DATASET_IDS, get_dimension_name
from eurogauge.ecb.data_parser import LabelledCode, ParsedSeries
from eurogauge.featured import is_featured
from eurogauge.keys import parse_key_pattern
from eurogauge.metadata.areas import find_area_dimension_id, get_area_name, is_geography_dimension
from eurogauge.metadata.frequencies import FREQUENCY_BY_CODE
from eurogauge.metadata.titles import build_indicator
from eurogauge.metadata.units import resolve_unit
from eurogauge.series.schemas import SeriesArea, SeriesDimension, SeriesRef

DEFAULT_DECIMALS = 2
MAX_PERCENTAGE_DECIMALS = 3
# Only levels count: the values of data type CHG are already the changes of a rate.
POLICY_RATE_PATTERN = parse_key_pattern("FM.....KR..LEV")
EVENT_SERIES_PATTERN = parse_key_pattern("FM.B....KR..")


def resolve_decimals(series: ParsedSeries, is_percentage: bool) -> int:
    """DECIMALS is only a hint: policy rates declare 7 and use 2."""
    declared = int(series.get_code("DECIMALS") or DEFAULT_DECIMALS)
    if is_percentage:
        declared = min(declared, MAX_PERCENTAGE_DECIMALS)
    values = {value for item in series.observations if (value := item["value"]) is not None}
    for decimals in range(DEFAULT_DECIMALS, declared):
        if values and all(round(value, decimals) == round(value, declared) for value in values):
            return decimals
    return declared


def build_dimension(dimension_id: str, value: LabelledCode) -> SeriesDimension:
    is_geography = is_geography_dimension(dimension_id)
    return SeriesDimension(
        id=dimension_id,
        name=get_dimension_name(dimension_id, value.component_name),
        code=value.code,
        label=get_area_name(value.code, value.label) if is_geography else value.label,
        is_geography=is_geography,
    )


def build_area(series: ParsedSeries) -> SeriesArea | None:
    dimension_id = find_area_dimension_id(series.dimensions)
    if dimension_id is None:
        return None
    value = series.dimensions[dimension_id]
    return SeriesArea(dimension_id=dimension_id, code=value.code, name=get_area_name(value.code, value.label))


def build_series_ref(series: ParsedSeries) -> SeriesRef:
    """`published` covers only the featured patterns. The search index knows the published subsets."""
    area = build_area(series)
    indicator = build_indicator(series, series.dimensions[area.dimension_id].label if area else None)
    unit = resolve_unit(series)
    return SeriesRef(
        key=series.key,
        dataset_id=series.dataset_id,
        title=f"{indicator} · {area.name}" if area else indicator,
        indicator=indicator,
        area=area,
        unit=unit.label,
        base_unit=unit.base_label,
        unit_multiplier=unit.multiplier,
        currency=unit.currency,
        decimals=resolve_decimals(series, unit.is_percentage),
        # The codelist also has event and minutely frequencies, to which daily is the closest.
        frequency=FREQUENCY_BY_CODE.get(series.get_code("FREQ"), "D"),
        published=is_featured(series.key),
        is_percentage=unit.is_percentage,
        is_policy_rate=POLICY_RATE_PATTERN.matches_key(series.key),
        is_event_series=EVENT_SERIES_PATTERN.matches_key(series.key),
        successor_dataset_id=SUCCESSOR_DATASET_IDS.get(series.dataset_id),
        dimensions=[build_dimension(*item) for item in series.dimensions.items()],
    )
