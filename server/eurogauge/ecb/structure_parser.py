"""Reads SDMX-ML 2.1 structure messages: the dataflow list, and the dimensions of one dataflow."""

from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from io import BytesIO
from xml.parsers.expat import ExpatError

from pysdmx.errors import PysdmxError
from pysdmx.io import read_sdmx
from pysdmx.model import Component, Dataflow
from pysdmx.model.message import Message

from eurogauge.errors import UnavailableError

SUBSET_AGENCY_ID = "ECB.DISS"


@dataclass(frozen=True)
class ParsedDataset:
    id: str
    agency_id: str
    name: str
    subset_ids: list[str]
    """The subsets that hold the dataset's published series."""


@dataclass(frozen=True)
class ParsedDimension:
    id: str
    name: str
    label_by_code: dict[str, str]


@contextmanager
def read_message(body: bytes) -> Iterator[Message]:
    """Raise UnavailableError if `body` is malformed, or lacks an artefact that the caller looks up."""
    try:
        yield read_sdmx(BytesIO(body), validate=False)
    # pysdmx raises AttributeError or TypeError for an element that is unexpectedly empty.
    except (PysdmxError, ExpatError, AttributeError, KeyError, TypeError) as error:
        raise UnavailableError("the ECB sent a malformed structure message") from error


def is_published_subset(dataflow: Dataflow) -> bool:
    # The agency's other dataflows, JDF_*, are tables for the websites of national central banks.
    return dataflow.agency == SUBSET_AGENCY_ID and (
        dataflow.id.endswith("_PUB") or dataflow.id.startswith("MOBILE_")
    )


def get_parent_id(subset: Dataflow) -> str | None:
    # The subset's id can be misleading: MOBILE_GST belongs to GFS.
    return next((item.text for item in subset.annotations if item.title == "MAPPED_FLOW_ID"), None)


def parse_datasets(body: bytes) -> list[ParsedDataset]:
    with read_message(body) as message:
        dataflows = message.get_dataflows()
    if not dataflows:
        raise UnavailableError("the ECB sent an empty dataflow list")
    subset_ids = defaultdict(list)
    for subset in filter(is_published_subset, dataflows):
        subset_ids[get_parent_id(subset)].append(subset.id)
    return [
        ParsedDataset(flow.id, str(flow.agency), flow.name or flow.id, subset_ids[flow.id])
        for flow in dataflows
        if flow.agency != SUBSET_AGENCY_ID
    ]


def get_allowed_codes(message: Message, dataflow: Dataflow) -> dict[str, set[str]]:
    """Return the codes of each dimension id that the constraints attached to `dataflow` restrict."""
    regions = [
        region
        for constraint in message.get_data_constraints()
        if (attachment := constraint.constraint_attachment) and dataflow.urn in (attachment.dataflows or ())
        for region in constraint.cube_regions
        if region.is_included
    ]
    allowed_codes: dict[str, set[str]] = defaultdict(set)
    for region in regions:
        for key_value in region.key_values:
            allowed_codes[key_value.id].update(item.value for item in key_value.values)
    return allowed_codes


def build_dimension(component: Component, allowed_codes: set[str] | None) -> ParsedDimension:
    codes = component.enumeration or ()
    return ParsedDimension(
        id=component.id,
        name=getattr(component.concept, "name", None) or component.id,
        label_by_code={
            code.id: code.name or code.id
            for code in codes
            if allowed_codes is None or code.id in allowed_codes
        },
    )


def parse_dimensions(body: bytes, dataset_id: str) -> list[ParsedDimension]:
    """Return the dimensions in key order, with only the codes that the dataset's constraint allows."""
    with read_message(body) as message:
        dataflow = {flow.id: flow for flow in message.get_dataflows()}[dataset_id]
        structure = message.get_data_structure_definition(str(dataflow.structure))
        allowed_codes = get_allowed_codes(message, dataflow)
    return [
        build_dimension(component, allowed_codes.get(component.id))
        for component in structure.components.dimensions
        if component.id != "TIME_PERIOD"
    ]
