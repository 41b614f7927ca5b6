"""Series keys and key patterns, such as `EXR.D.USD.EUR.SP00.A` and `EXR.D.GBP+USD..SP00.A`."""

import math
import re
from dataclasses import dataclass

from eurogauge.errors import InvalidInputError

# Keeps the upstream URL below 2,000 characters.
MAX_PATTERN_LENGTH = 1800
DATASET_ID_REGEX = re.compile(r"[A-Za-z][A-Za-z0-9_]*")
CODE_REGEX = re.compile(r"[A-Za-z0-9_]+")
# An unescaped "+" in a query string is decoded as a space.
CODE_SEPARATOR_REGEX = re.compile(r"\s*\+\s*|\s+")


@dataclass(frozen=True)
class KeyPattern:
    """A dataset id and the sorted codes of each dimension. A segment with no codes is a wildcard."""

    dataset_id: str
    segments: tuple[tuple[str, ...], ...] = ()

    def __str__(self) -> str:
        return f"{self.dataset_id}.{self.dimension_key}" if self.segments else self.dataset_id

    @property
    def dimension_key(self) -> str:
        return ".".join("+".join(codes) for codes in self.segments)

    @property
    def has_wildcard(self) -> bool:
        return not self.segments or not all(self.segments)

    @property
    def combination_count(self) -> int:
        return math.prod(len(codes) for codes in self.segments if codes)

    def check_segment_count(self, dimension_count: int, parameter: str = "key") -> None:
        if len(self.segments) not in (0, dimension_count):
            raise InvalidInputError(
                f"{parameter} {str(self)!r} has {len(self.segments)} segments; "
                f"dataset {self.dataset_id} has {dimension_count} dimensions"
            )

    def matches_key(self, series_key: str) -> bool:
        """A pattern with no segments matches every series of its dataset."""
        if not series_key.startswith(f"{self.dataset_id}."):
            return False
        key_codes = series_key.split(".")[1:]
        if len(self.segments) not in (0, len(key_codes)):
            return False
        return all(not codes or code in codes for codes, code in zip(self.segments, key_codes, strict=False))


def parse_key_pattern(text: str, parameter: str = "key") -> KeyPattern:
    """Accept any letter case, stray spaces, and a slash or a dot after the dataset id."""
    if len(text) > MAX_PATTERN_LENGTH:
        raise InvalidInputError(
            f"{parameter} {text[:40]!r}... has {len(text)} characters; the maximum is {MAX_PATTERN_LENGTH}"
        )
    dataset_id, *segment_texts = (part.strip() for part in re.sub(r"^([^./]*)/", r"\1.", text).split("."))
    if not DATASET_ID_REGEX.fullmatch(dataset_id):
        raise InvalidInputError(f"{parameter} {text!r} does not start with a dataset id, such as EXR")
    segments = []
    for segment_text in segment_texts:
        codes = CODE_SEPARATOR_REGEX.split(segment_text) if segment_text else []
        if not all(map(CODE_REGEX.fullmatch, codes)):
            raise InvalidInputError(
                f"{parameter} {text!r} has the invalid segment {segment_text!r}; "
                "codes consist of letters, digits and underscores, and are joined with +"
            )
        segments.append(tuple(sorted({code.upper() for code in codes})))
    return KeyPattern(dataset_id.upper(), tuple(segments))
