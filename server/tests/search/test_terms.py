import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from eurogauge.search.terms import parse_terms, split_words


def matches_text(query, text):
    return all(term.matches_words(split_words(text)) for term in parse_terms(query))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("US dollar/Euro", ["us", "dollar", "euro"]),
        ("U.S. dollar", ["us", "dollar"]),
        ("Złoty, TÜRKİYE", ["zloty", "turkiye"]),
        ("Tu\u0308rkiye", ["turkiye"]),
        ("📈 10-year\x00yield", ["10", "year", "yield"]),
    ],
)
def test_splits_text_into_lower_case_ascii_words(text, expected):
    assert split_words(text) == expected


@given(st.text())
def test_words_never_hold_tsquery_syntax(text):
    assert re.fullmatch("[a-z0-9]*", "".join(split_words(text)))


@pytest.mark.parametrize(
    ("singular", "plural"),
    [
        ("rate", "rates"),
        ("security", "securities"),
        ("tax", "taxes"),
        ("loss", "losses"),
        ("index", "indices"),
    ],
)
def test_singular_and_plural_match_each_other(singular, plural):
    assert (matches_text(singular, plural), matches_text(plural, singular)) == (True, True)


def test_a_plural_has_the_synonyms_of_its_singular():
    assert matches_text("mortgages", "Lending for house purchase")


@pytest.mark.parametrize(("query", "text"), [("m", "monthly"), ("10", "1000"), ("us", "u")])
def test_a_short_word_is_not_widened(query, text):
    assert not matches_text(query, text)


def test_drops_stop_words_but_not_country_codes():
    assert [term.word for term in parse_terms("the debt of IT and AT")] == ["debt", "it", "at"]


def test_keeps_a_stop_word_that_is_the_whole_query():
    assert matches_text("in", "Inflation")
