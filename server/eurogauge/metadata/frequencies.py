from eurogauge.series.schemas import Frequency

FREQUENCY_BY_CODE: dict[str, Frequency] = {
    "A": "A",
    "H": "H",
    "S": "H",  # Semester
    "Q": "Q",
    "M": "M",
    "W": "W",
    "D": "D",
    "B": "D",  # Business days
}
