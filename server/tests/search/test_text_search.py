import pytest

from tests.explorer import find_keys, get_search, run_search

DOLLAR = "EXR.D.USD.EUR.SP00.A"


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("us dollar", DOLLAR),
        ("  DOLLARS   us ", DOLLAR),
        ("inflation euro area", "HICP.M.U2.N.000000.4D0.ANR"),
        ("inflation in Germany", "HICP.M.DE.N.000000.4D0.ANR"),
        ("core inflation", "HICP.M.U2.N.XEF000.4D0.ANR"),
        ("energy inflation", "HICP.M.U2.N.NRGY00.4D0.ANR"),
        ("government debt italy", "GFS.Q.N.IT.W0.S13.S1.C.L.LE.GD.T._Z.XDC_R_B1GQ_CY._T.F.V.N._T"),
        ("M3", "BSI.M.U2.Y.V.M30.X.I.U2.2300.Z01.A"),
        ("money supply", "BSI.M.U2.Y.V.M30.X.I.U2.2300.Z01.A"),
        ("deposit rate", "FM.D.U2.EUR.4F.KR.DFR.LEV"),
        ("bond yield italy", "IRS.M.IT.L.L40.CI.0000.EUR.N.Z"),
        ("yield BE", "IRS.M.BE.L.L40.CI.0000.EUR.N.Z"),
        ("gdp", "MNA.Q.Y.I10.W2.S1.S1.B.B1GQ._Z._Z._Z.EUR.LR.GY"),
        ("british pound", "EXR.D.GBP.EUR.SP00.A"),
        ("złoty", "EXR.D.PLN.EUR.SP00.A"),
        ("estr", "EST.B.EU000A2X2A25.WT"),
        ("€STR", "EST.B.EU000A2X2A25.WT"),
        ("eurozone unempl", "LFSI.M.I10.S.UNEHRT.TOTAL0.15_74.T"),
        ("mortgage rate spain", "MIR.M.ES.B.A2C.AM.R.A.2250.EUR.N"),
        ("D.USD.EUR.SP00.A", DOLLAR),
    ],
)
async def test_ranks_the_intended_series_first(indexed_server, query, expected):
    assert (await find_keys(indexed_server, query=query))[0] == expected


@pytest.mark.parametrize(
    "query", ["exr/d.usd.eur.sp00.a", " EXR. D.US D .EUR.SP00.A\n", f'"{DOLLAR}".', "exr.d.us"]
)
async def test_a_pasted_or_unfinished_key_finds_its_series(indexed_server, query):
    assert await find_keys(indexed_server, query=query) == [DOLLAR]


async def test_a_pasted_pattern_finds_each_of_its_series(indexed_server):
    assert await find_keys(indexed_server, query="EXR.D.GBP+USD..SP00.A") == [DOLLAR, "EXR.D.GBP.EUR.SP00.A"]


async def test_a_prefix_with_too_many_completions_still_matches(indexed_server, monkeypatch):
    monkeypatch.setattr("eurogauge.search.vocabulary.MAX_COMPLETION_COUNT", 0)

    keys = await find_keys(indexed_server, query="mortg spa")

    assert keys == ["MIR.M.ES.B.A2C.AM.R.A.2250.EUR.N"]


async def test_a_whole_word_ranks_above_a_prefix_in_a_basket_series(indexed_server):
    keys = await find_keys(indexed_server, query="house")

    house_purchase_index = keys.index("MIR.M.ES.B.A2C.AM.R.A.2250.EUR.N")
    household_loans_index = keys.index("BSI.M.U2.Y.U.A20T.A.I.U2.2250.Z01.A")
    assert house_purchase_index < household_loans_index


async def test_a_superseded_series_ranks_last(indexed_server):
    keys = await find_keys(indexed_server, query="germany")

    assert keys[-1] == "ICP.M.DE.N.000000.4.ANR"


async def test_over_200_matches_leave_five_basket_series(indexed_server):
    result = await run_search(indexed_server, query="inflation")

    assert (result["status"], len(result["series"])) == ("limit_exceeded", 5)
    assert result["series"][0]["key"] == "HICP.M.U2.N.000000.4D0.ANR"


@pytest.mark.parametrize(("scheme", "expected"), [("published", "complete"), ("all", "partial")])
async def test_across_datasets_only_the_published_scheme_is_complete(indexed_server, scheme, expected):
    assert (await run_search(indexed_server, query="zzzz", scheme=scheme))["status"] == expected


@pytest.mark.parametrize(
    ("query", "scheme", "expected"),
    [
        ("consumer price", "published", ["HICP", "ICP"]),
        ("exr", "published", ["EXR"]),
        ("lending survey", "published", []),
        ("lending survey", "all", ["BLS"]),
    ],
)
async def test_lists_the_datasets_of_the_scheme_whose_name_matches(indexed_server, query, scheme, expected):
    assert (await run_search(indexed_server, query=query, scheme=scheme))["datasetIds"] == expected


@pytest.mark.parametrize("query", ["%", "_", "'\"\\", "&|!():*<->", "📈", "\x00", f"{DOLLAR}.X", "EXR.%"])
async def test_text_without_a_word_or_key_matches_nothing(indexed_server, query):
    assert await find_keys(indexed_server, query=query, keyPattern="HICP") == []


async def test_symbols_around_words_are_ignored(indexed_server):
    assert (await find_keys(indexed_server, query="'us' & \"dollar\"% \\_ 📈\x00"))[0] == DOLLAR


@pytest.mark.parametrize(
    "query",
    [" ".join(map(str, range(100)))[:200], "\U0002b49a" * 200],
    ids=["many words", "long transliteration"],
)
async def test_accepts_a_query_of_200_characters(indexed_server, query):
    assert await find_keys(indexed_server, query=query) == []


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({"query": "x" * 201}, "at most 200 characters"),
        ({"keyPattern": "nope"}, "keyPattern 'NOPE' names the unknown dataset NOPE"),
        ({"keyPattern": "EXR.D.USD"}, "keyPattern 'EXR.D.USD' has 2 segments; dataset EXR has 5 dimensions"),
        ({"keyPattern": "EXR.%...."}, "keyPattern 'EXR.%....' has the invalid segment '%'"),
        ({"frequency": "M,X"}, "frequency 'M,X' must list only A, H, Q, M, W, D"),
        ({"area": "D\x00"}, r"area 'D\x00' must be comma-separated codes"),
        ({"area": "DE," * 200}, "area has 600 characters; the maximum is 500"),
        ({"scheme": "some"}, "scheme 'some' is invalid"),
    ],
)
async def test_an_invalid_parameter_is_named_in_a_422(indexed_server, parameters, expected):
    response = await get_search(indexed_server, **parameters)

    assert response.status_code == 422
    assert expected in response.json()["detail"]
