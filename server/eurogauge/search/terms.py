"""Splits text into the words that the index holds, and a query into the terms that match them."""

import re
import unicodedata
from collections.abc import Collection
from dataclasses import dataclass

from anyascii import anyascii

from eurogauge.search.synonyms import SYNONYMS

# Unlike PostgreSQL's English list, this one keeps "at", "be" and "it", which are country codes.
STOP_WORDS = {"a", "against", "an", "and", "by", "for", "in", "of", "on", "s", "the", "to", "vs"}
# Pairs of singular and plural endings. A form that is no English word is harmless: it matches nothing.
NUMBER_ENDINGS = [("", "s"), ("y", "ies"), ("s", "ses"), ("x", "xes"), ("h", "hes"), ("ex", "ices")]
MIN_INFLECTED_LENGTH = 3
# PostgreSQL rejects a word of 2 KB, which transliteration can make of 200 characters.
WORD_REGEX = re.compile(r"[a-z0-9]{1,100}")


@dataclass(frozen=True)
class Term:
    """One word of a query. It also matches where all the words of one alternative occur."""

    word: str
    alternatives: tuple[str, ...]
    completions: tuple[str, ...] | None = None
    """All the longer words of the index that start with `word`, if they are known."""

    @property
    def is_prefix(self) -> bool:
        # One letter starts too many words, and the "10" of "10 year" too many codes.
        return len(self.word) > (2 if self.word.isdigit() else 1)

    def matches_words(self, words: Collection[str]) -> bool:
        if self.is_prefix and any(word.startswith(self.word) for word in words):
            return True
        return any(set(phrase.split()).issubset(words) for phrase in (self.word, *self.alternatives))

    def build_tsquery(self, weights: str = "", *, allow_prefix: bool = True) -> str:
        """Return tsquery text, restricted to `weights` such as "AB" if any are given."""
        completions = self.completions if allow_prefix and self.is_prefix else ()
        label = f":{weights}" if weights else ""
        operands = [
            " & ".join(word + label for word in phrase.split())
            for phrase in (*self.alternatives, *(completions or ()))
        ]
        operands.append(f"{self.word}:*{weights}" if completions is None else self.word + label)
        return f"({' | '.join(operands)})"


def split_words(text: str) -> list[str]:
    """Return lower-case ASCII words. They hold only letters and digits, so none is tsquery syntax."""
    text = re.sub(r"(?i)\bu\.([sk])\b(?!\.\w)", r"u\1", unicodedata.normalize("NFC", text))
    # Symbols go before transliteration, which would spell out emoji. The euro sign is part of "€STR".
    return WORD_REGEX.findall(anyascii(re.sub(r"[^\w€]", " ", text)).lower())


def replace_endings(word: str, replacements: list[tuple[str, str]]) -> list[str]:
    forms = [word.removesuffix(old) + new for old, new in replacements if word.endswith(old)]
    return [form for form in forms if word.isalpha() and min(len(form), len(word)) >= MIN_INFLECTED_LENGTH]


def build_term(word: str) -> Term:
    singulars = replace_endings(word, [(plural, singular) for singular, plural in NUMBER_ENDINGS])
    plurals = replace_endings(word, NUMBER_ENDINGS)
    synonyms = [synonym for form in (word, *singulars) for synonym in SYNONYMS.get(form, [])]
    return Term(word, (*singulars, *plurals, *synonyms))


def parse_terms(query: str) -> list[Term]:
    words = list(dict.fromkeys(split_words(query)))
    return [build_term(word) for word in [word for word in words if word not in STOP_WORDS] or words]
