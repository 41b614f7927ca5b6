import pytest

from tests.explorer import find_keys, read_facet, run_search


async def test_the_daily_filter_includes_business_daily_series(indexed_server):
    assert await find_keys(indexed_server, query="estr", frequency="m, d") == ["EST.B.EU000A2X2A25.WT"]


async def test_the_frequency_filter_excludes_other_frequencies(indexed_server):
    assert await find_keys(indexed_server, query="estr", frequency="M") == []


async def test_the_area_filter_takes_several_codes(indexed_server):
    assert await find_keys(indexed_server, keyPattern="IRS", area="it,DE") == [
        "IRS.M.DE.L.L40.CI.0000.EUR.N.Z",
        "IRS.M.IT.L.L40.CI.0000.EUR.N.Z",
    ]


async def test_across_datasets_the_euro_area_includes_fixed_compositions(indexed_server):
    result = await run_search(indexed_server, query="unemployment", area="U2")

    assert {series["area"]["code"] for series in result["series"]} == {"I9", "I10"}


@pytest.mark.parametrize(("scheme", "expected"), [("published", [True]), ("all", [True, False, False])])
async def test_only_the_all_scheme_lists_unpublished_series(indexed_server, scheme, expected):
    result = await run_search(indexed_server, keyPattern="LFSI.M.ES....15_74.", scheme=scheme)

    assert [series["published"] for series in result["series"]] == expected


@pytest.mark.parametrize(("limit", "expected"), [(4, "limit_exceeded"), (5, "complete")])
async def test_the_limit_itself_is_not_exceeded(indexed_server, monkeypatch, limit, expected):
    monkeypatch.setattr("eurogauge.search.matching.MAX_SERIES_COUNT", limit)

    assert (await run_search(indexed_server, keyPattern="IVF"))["status"] == expected


async def test_a_series_of_a_subset_is_published(indexed_server):
    [series] = (await run_search(indexed_server, keyPattern="ILM"))["series"]

    assert series["published"] is True


async def test_across_datasets_the_only_facet_is_the_dataset(indexed_server):
    result = await run_search(indexed_server, query="mortgage rate spain")

    assert result["facets"] == [
        {"dimensionId": "DATASET", "codes": [{"id": "MIR", "label": "Bank interest rates", "seriesCount": 1}]}
    ]


async def test_a_facet_ignores_its_own_segment_and_obeys_the_others(indexed_server):
    result = await run_search(indexed_server, keyPattern="LFSI.M.DE+ES....15_74.F", scheme="all")

    assert read_facet(result, "GENDER") == {"F": 2, "M": 2, "T": 2}


async def test_the_frequency_facet_ignores_the_frequency_filter(indexed_server):
    result = await run_search(indexed_server, keyPattern="EXR..USD...A", frequency="D")

    assert read_facet(result, "FREQ") == {"A": 1, "D": 1, "M": 1, "Q": 1}


async def test_the_area_facet_ignores_the_area_filter_and_obeys_the_query(indexed_server):
    result = await run_search(indexed_server, keyPattern="IRS", area="DE", query="slov")

    assert read_facet(result, "REF_AREA") == {"SI": 1, "SK": 1}


async def test_with_no_filter_the_all_scheme_offers_the_codes_of_the_structure(indexed_server):
    result = await run_search(indexed_server, keyPattern="LFSI", scheme="all")

    assert read_facet(result, "GENDER") == {"F": None, "M": None, "T": None}


async def test_the_published_scheme_offers_only_the_codes_of_published_series(indexed_server):
    assert read_facet(await run_search(indexed_server, keyPattern="IVF"), "REF_AREA") == {"U2": 5}
