import pytest
from hypothesis import given
from hypothesis import strategies as st

from eurogauge.errors import InvalidInputError
from eurogauge.keys import parse_key_pattern


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" exr/d.usd.eur.sp00.a\n", "EXR.D.USD.EUR.SP00.A"),
        ("EXR. D .USD + GBP+usd.EUR", "EXR.D.GBP+USD.EUR"),
        ("EXR.D.USD GBP.EUR", "EXR.D.GBP+USD.EUR"),
        ("exr.d..eur..", "EXR.D..EUR.."),
        ("exr", "EXR"),
    ],
)
def test_normalises_a_pattern(text, expected):
    assert str(parse_key_pattern(text)) == expected


@pytest.mark.parametrize(
    "text",
    [
        "",
        ".D",
        "../dataflow",
        "EXR.D/../x",
        "EXR.D?a=b",
        "EXR.D.USD+",
        "EXR.D.\0",
        "EXR.D.ß",
        "EXR." + "A" * 1800,
    ],
    ids=lambda text: ascii(text[:20]),
)
def test_refuses_an_invalid_pattern_and_names_the_parameter(text):
    with pytest.raises(InvalidInputError, match=r"^keyPattern '"):
        parse_key_pattern(text, "keyPattern")


@pytest.mark.parametrize(
    ("pattern", "expected"),
    [
        ("EXR", True),
        ("EXR.D.GBP+USD..SP00.A", True),
        ("EXR.D.GBP..SP00.A", False),
        ("EXR.D.US...", False),
        ("EXR.D.USD", False),
        ("EX", False),
    ],
)
def test_matches_a_series_key(pattern, expected):
    assert parse_key_pattern(pattern).matches_key("EXR.D.USD.EUR.SP00.A") is expected


@given(st.permutations(["usd", "USD", " gbp", "Jpy "]))
def test_the_order_of_codes_does_not_matter(codes):
    assert str(parse_key_pattern(f"EXR.D.{'+'.join(codes)}")) == "EXR.D.GBP+JPY+USD"
