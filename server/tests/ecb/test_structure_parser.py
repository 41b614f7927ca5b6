import re

import pytest

from eurogauge.ecb.structure_parser import ParsedDataset, parse_datasets, parse_dimensions
from eurogauge.errors import UnavailableError

SCHEMA_URL = "http://www.sdmx.org/resources/sdmxml/schemas/v2_1"


def build_message(structures):
    return f"""<?xml version="1.0" encoding="UTF-8"?>
    <mes:Structure xmlns:mes="{SCHEMA_URL}/message" xmlns:str="{SCHEMA_URL}/structure"
        xmlns:com="{SCHEMA_URL}/common">
      <mes:Header><mes:ID>1</mes:ID><mes:Test>false</mes:Test>
        <mes:Prepared>2026-03-04T10:00:00Z</mes:Prepared><mes:Sender id="ECB"/></mes:Header>
      <mes:Structures>{structures}</mes:Structures>
    </mes:Structure>""".encode()


def build_artefact(tag, artefact_id, content, agency="ECB", attributes=""):
    urn = f"urn:sdmx:org.sdmx.infomodel.datastructure.{tag}={agency}:{artefact_id}(1.0)"
    return f"""<str:{tag} urn="{urn}" agencyID="{agency}" id="{artefact_id}" version="1.0" {attributes}>
      <com:Name xml:lang="en">Name of {artefact_id}</com:Name>{content}</str:{tag}>"""


def build_ref(class_name, artefact_id, package="datastructure"):
    return f'<Ref package="{package}" class="{class_name}" agencyID="ECB" id="{artefact_id}" version="1.0"/>'


def build_items(tag, **names):
    return "".join(
        f'<str:{tag} id="{item_id}"><com:Name xml:lang="en">{name}</com:Name></str:{tag}>'
        for item_id, name in names.items()
    )


def build_dataflow(agency, dataflow_id, parent_id=None):
    content = f"<str:Structure>{build_ref('DataStructure', 'DSD')}</str:Structure>"
    if parent_id:
        content += f"""<com:Annotations><com:Annotation>
          <com:AnnotationTitle>MAPPED_FLOW_ID</com:AnnotationTitle>
          <com:AnnotationText xml:lang="en">{parent_id}</com:AnnotationText>
        </com:Annotation></com:Annotations>"""
    return build_artefact("Dataflow", dataflow_id, content, agency)


def build_dataflow_list(*dataflows):
    return build_message(f"<str:Dataflows>{''.join(dataflows)}</str:Dataflows>")


def build_dimension(dimension_id, position, codelist_id):
    return f"""<str:Dimension id="{dimension_id}" position="{position}">
      <str:ConceptIdentity><Ref package="conceptscheme" class="Concept" agencyID="ECB" id="{dimension_id}"
        maintainableParentID="CONCEPTS" maintainableParentVersion="1.0"/></str:ConceptIdentity>
      <str:LocalRepresentation>
        <str:Enumeration>{build_ref("Codelist", codelist_id, "codelist")}</str:Enumeration>
      </str:LocalRepresentation></str:Dimension>"""


def build_constraint(dataflow_id, area_code):
    content = f"""
      <str:ConstraintAttachment>
        <str:Dataflow>{build_ref("Dataflow", dataflow_id)}</str:Dataflow>
      </str:ConstraintAttachment>
      <str:CubeRegion include="true">
        <com:KeyValue id="REF_AREA"><com:Value>{area_code}</com:Value></com:KeyValue>
      </str:CubeRegion>"""
    constraint = build_artefact("ContentConstraint", "LIMITS", content, attributes='type="Allowed"')
    return f"<str:Constraints>{constraint}</str:Constraints>"


def build_structure(constraint=""):
    dimensions = build_dimension("FREQ", 1, "CL_FREQ") + build_dimension("REF_AREA", 2, "CL_AREA")
    components = f"""<str:DataStructureComponents>
      <str:DimensionList id="DimensionDescriptor">{dimensions}</str:DimensionList>
    </str:DataStructureComponents>"""
    concepts = build_items("Concept", FREQ="Frequency", REF_AREA="Reference area")
    return build_message(f"""
      <str:Dataflows>{build_dataflow("ECB", "IRS")}</str:Dataflows>
      <str:Codelists>
        {build_artefact("Codelist", "CL_FREQ", build_items("Code", A="Annual", M="Monthly"))}
        {build_artefact("Codelist", "CL_AREA", build_items("Code", B6="African group", DE="Germany"))}
        {build_artefact("Codelist", "CL_AREA", build_items("Code", B6="EU27"), "ESTAT")}
      </str:Codelists>
      <str:Concepts>{build_artefact("ConceptScheme", "CONCEPTS", concepts)}</str:Concepts>
      <str:DataStructures>{build_artefact("DataStructure", "DSD", components)}</str:DataStructures>
      {constraint}""")


def test_lists_the_datasets_of_every_agency():
    message = build_dataflow_list(build_dataflow("ECB", "EXR"), build_dataflow("ESTAT", "GFS"))

    assert parse_datasets(message) == [
        ParsedDataset("EXR", "ECB", "Name of EXR", []),
        ParsedDataset("GFS", "ESTAT", "Name of GFS", []),
    ]


def test_assigns_only_published_subsets_to_their_mapped_dataset():
    subsets = [build_dataflow("ECB.DISS", name, "GFS") for name in ("GFS_PUB", "MOBILE_GST", "JDF_PUB_DEBT")]

    [dataset] = parse_datasets(build_dataflow_list(build_dataflow("ESTAT", "GFS"), *subsets))

    assert dataset.subset_ids == ["GFS_PUB", "MOBILE_GST"]


def test_names_dimensions_after_their_concepts_in_key_order():
    dimensions = parse_dimensions(build_structure(), "IRS")

    assert [(item.id, item.name) for item in dimensions] == [
        ("FREQ", "Frequency"),
        ("REF_AREA", "Reference area"),
    ]


def test_distinguishes_code_lists_with_one_id_by_agency():
    _, area = parse_dimensions(build_structure(), "IRS")

    assert area.label_by_code == {"B6": "African group", "DE": "Germany"}


def test_keeps_only_the_codes_that_the_constraint_allows():
    dimensions = parse_dimensions(build_structure(build_constraint("IRS", "DE")), "IRS")

    assert [list(item.label_by_code) for item in dimensions] == [["A", "M"], ["DE"]]


def test_ignores_the_constraint_of_another_dataflow():
    _, area = parse_dimensions(build_structure(build_constraint("IRS_PUB", "DE")), "IRS")

    assert list(area.label_by_code) == ["B6", "DE"]


@pytest.mark.parametrize(
    "body",
    [b"<html><body>Error</body></html>", b"{}", b"\xff\xfe", build_structure()[:1500], build_message("")],
    ids=["html", "json", "binary", "truncated", "empty"],
)
def test_rejects_a_malformed_dataflow_list(body):
    with pytest.raises(UnavailableError):
        parse_datasets(body)


def test_rejects_a_message_with_an_empty_element():
    body = re.sub(
        rb"(?s)<str:DimensionList.*</str:DimensionList>", b"<str:DimensionList/>", build_structure()
    )

    with pytest.raises(UnavailableError):
        parse_dimensions(body, "IRS")


def test_rejects_a_message_without_the_data_structure():
    with pytest.raises(UnavailableError):
        parse_dimensions(build_dataflow_list(build_dataflow("ECB", "IRS")), "IRS")
