from eurogauge.ecb.data_parser import LabelledCode, ParsedSeries
from eurogauge.metadata.series_ref import build_series_ref
from tests.data_messages import DIMENSION_IDS


def describe_series(key="XYZ.M", labels=None, values=(), **attributes):
    """`labels` maps codes to their labels. A component can be given as an attribute or in `key`."""
    dataset_id, *codes = key.split(".")
    default_ids = ["FREQ", *(f"DIMENSION_{position}" for position in range(2, len(codes) + 1))]
    dimension_ids = DIMENSION_IDS.get(dataset_id, "").split() or default_ids

    def label_codes(codes_by_id):
        return {name: LabelledCode(name, code, (labels or {}).get(code, code)) for name, code in codes_by_id}

    return build_series_ref(
        ParsedSeries(
            dataset_id=dataset_id,
            dataset_name=dataset_id,
            dimensions=label_codes(zip(dimension_ids, codes, strict=True)),
            attributes=label_codes(attributes.items()),
            observations=[
                {"period": str(year), "value": value, "status": "A"}
                for year, value in enumerate(values, 2000)
            ],
        )
    )
