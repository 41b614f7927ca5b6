"""Each test sends 200 concurrent requests. One that takes longer than the app's 15 s fails the test."""

import asyncio

import pytest

from tests.faults.deployment import ALL_KEYS, NEW_KEYS, STORED_KEYS
from tests.series.helpers import backdate_stored_rows

INSTANCE_COUNT = 2


async def store_expired_copies(deployment):
    assert await deployment.wait_until_fresh(STORED_KEYS)
    backdate_stored_rows(deployment.postgres.database_url, days=1)


def merge_outcomes(outcomes, keys):
    return set().union(*(outcomes[key] for key in keys))


async def test_a_slow_ecb_gets_at_most_one_request_per_key_and_instance(deployment):
    await store_expired_copies(deployment)
    deployment.set_fault(delay=3)

    outcomes = await deployment.run_clients(ALL_KEYS)

    assert merge_outcomes(outcomes, STORED_KEYS) <= {"stale", "fresh"}
    assert merge_outcomes(outcomes, NEW_KEYS) <= {503, "fresh"}
    assert await deployment.wait_until_fresh(ALL_KEYS)
    assert max(deployment.count_upstream_requests().values()) <= INSTANCE_COUNT


@pytest.mark.parametrize(
    ("fault", "expected_status"),
    [({"status": 503}, 503), ({"body": "html"}, 503), ({"body": "truncated"}, 503), ({"status": 404}, 404)],
    ids=["503", "HTML", "truncated JSON", "404"],
)
async def test_stored_data_survives_a_failing_ecb(deployment, fault, expected_status):
    await store_expired_copies(deployment)
    deployment.set_fault(**fault)

    outcomes = await deployment.run_clients(ALL_KEYS)
    # On a busy machine, every request of the burst can time out with 503 before the fetch ends.
    has_expected_status = await deployment.wait_for_outcome(NEW_KEYS, expected_status)
    deployment.set_fault()
    # A 404 is remembered until the TTL has passed.
    backdate_stored_rows(deployment.postgres.database_url, minutes=6)

    assert merge_outcomes(outcomes, STORED_KEYS) == {"stale"}
    assert merge_outcomes(outcomes, NEW_KEYS) <= {expected_status, 503}
    assert has_expected_status
    assert await deployment.wait_until_fresh(ALL_KEYS)


async def test_stored_data_survives_a_database_crash(deployment):
    assert await deployment.wait_until_fresh(STORED_KEYS)
    deployment.set_fault(delay=0.3)

    load = asyncio.create_task(deployment.run_clients(ALL_KEYS))
    await deployment.wait_for_upstream_request()
    await asyncio.to_thread(deployment.postgres.restart_after_crash)

    assert merge_outcomes(await load, ALL_KEYS) <= {"fresh", 503}
    assert await deployment.wait_until_fresh(ALL_KEYS)
    assert deployment.count_upstream_requests().keys() == set(NEW_KEYS)
