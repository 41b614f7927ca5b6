from datetime import datetime
from functools import partial
from unittest.mock import Mock

import pytest

from tests.data_messages import StubEcb
from tests.series.helpers import backdate_stored_rows


@pytest.fixture
def ecb():
    stub = StubEcb()
    stub.histories = {
        "EXR.D.USD.EUR.SP00.A": {"2024-05-30": 1.0815, "2024-05-31": 1.0852},
        "EXR.D.GBP.EUR.SP00.A": {"2024-05-30": 0.85105, "2024-05-31": 0.85365},
    }
    return stub


@pytest.fixture
def backdate_rows(database_url):
    return partial(backdate_stored_rows, database_url)


@pytest.fixture
def set_clock(monkeypatch):
    def set_time(timestamp):
        clock = Mock(wraps=datetime, now=Mock(return_value=datetime.fromisoformat(timestamp)))
        monkeypatch.setattr("eurogauge.series.refresh.datetime", clock)

    return set_time
