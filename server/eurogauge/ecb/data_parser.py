"""Resolves the indexes of an SDMX-JSON data message into series."""

import math
from dataclasses import dataclass, field

from eurogauge.ecb.data_message import Component, DataMessage, SeriesEntry, Structure
from eurogauge.errors import UnavailableError
from eurogauge.observations import Observation
from eurogauge.periods import parse_period


@dataclass(frozen=True)
class LabelledCode:
    """The value of a dimension or attribute. For a text attribute, `code` and `label` are both the text."""

    component_name: str
    code: str
    label: str


@dataclass(frozen=True)
class ParsedSeries:
    """`dimensions` (in key order) and `attributes` are keyed by id. `observations` are in ascending order."""

    dataset_id: str
    dataset_name: str
    dimensions: dict[str, LabelledCode]
    attributes: dict[str, LabelledCode]
    observations: list[Observation] = field(default_factory=list)

    @property
    def key(self) -> str:
        return ".".join([self.dataset_id, *(dimension.code for dimension in self.dimensions.values())])

    def get_component(self, component_id: str) -> LabelledCode | None:
        """UNIT_MEASURE and TRANSFORMATION are dimensions in some datasets and attributes in others."""
        return self.dimensions.get(component_id) or self.attributes.get(component_id)

    def get_code(self, component_id: str) -> str:
        component = self.get_component(component_id)
        return component.code if component else ""


# Component id -> its values, by index
ValueTable = dict[str, list[LabelledCode]]


def build_value_table(components: list[Component]) -> ValueTable:
    return {
        component.id: [
            LabelledCode(
                component_name=component.name or component.id,
                code=value.id or value.name or "",
                label=value.name or value.id or "",
            )
            for value in component.values
        ]
        for component in components
    }


class SeriesDecoder:
    """Indexes refer to the value lists of one message, so each message has its own decoder."""

    def __init__(self, dataset_id: str, structure: Structure) -> None:
        self._dataset_id = dataset_id
        self._dataset_name = structure.name or dataset_id
        self._dimensions = build_value_table(structure.dimensions.series)
        self._attributes = build_value_table(structure.attributes.series)
        self._periods = [
            value["id"] for dimension in structure.dimensions.observation for value in dimension.values
        ]
        self._date_ranges = [parse_period(period) for period in self._periods]
        # Element 0 of an observation is its value. The position of OBS_STATUS differs by dataset.
        elements: ValueTable = {"OBS_VALUE": [], **build_value_table(structure.attributes.observation)}
        self._statuses = [status.code for status in elements.setdefault("OBS_STATUS", [])]
        self._status_position = list(elements).index("OBS_STATUS")

    def decode_series(self, index_key: str, entry: SeriesEntry) -> ParsedSeries:
        dimensions = zip(self._dimensions.items(), map(int, index_key.split(":")), strict=True)
        attributes = zip(self._attributes.items(), entry.attributes, strict=False)
        # Periods are indexed in order of first appearance, not in time order.
        period_indexes = sorted(entry.observations, key=self._date_ranges.__getitem__)
        return ParsedSeries(
            dataset_id=self._dataset_id,
            dataset_name=self._dataset_name,
            dimensions={name: values[index] for (name, values), index in dimensions},
            attributes={name: values[index] for (name, values), index in attributes if index is not None},
            observations=[
                self._decode_observation(index, entry.observations[index]) for index in period_indexes
            ],
        )

    def _decode_observation(self, period_index: int, elements: list[float | None]) -> Observation:
        value = elements[0]
        status_index = elements[self._status_position] if self._status_position < len(elements) else None
        return {
            "period": self._periods[period_index],
            "value": value if value is not None and math.isfinite(value) else None,
            "status": "" if status_index is None else self._statuses[int(status_index)],
        }


def merge_data_sets(message: DataMessage) -> dict[str, SeriesEntry]:
    """A message can hold one data set per release, oldest first."""
    entries: dict[str, SeriesEntry] = {}
    for data_set in message.data_sets:
        for index_key, entry in data_set.series.items():
            entries.setdefault(index_key, entry).observations.update(entry.observations)
    return entries


def parse_data_message(body: bytes, dataset_id: str) -> list[ParsedSeries]:
    """Return the series sorted by key. Raise UnavailableError if `body` is not a valid message."""
    try:
        message = DataMessage.model_validate_json(body)
        decoder = SeriesDecoder(dataset_id, message.structure)
        series = [decoder.decode_series(*item) for item in merge_data_sets(message).items()]
    except (ValueError, IndexError) as error:
        raise UnavailableError(f"the ECB sent a malformed data message for dataset {dataset_id}") from error
    return sorted(series, key=lambda item: item.key)
