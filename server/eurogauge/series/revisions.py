from eurogauge.observations import Observation


def mark_revision(fetched: Observation, stored: Observation | None) -> Observation:
    """Set `revisedFrom` to the most recent earlier value that differs. A first value is not a revision."""
    if stored is None:
        return fetched
    for earlier_value in (stored["value"], stored.get("revisedFrom")):
        if earlier_value is not None and earlier_value != fetched["value"]:
            return fetched | {"revisedFrom": earlier_value}
    return fetched


def mark_revisions(fetched: list[Observation], stored: list[Observation]) -> list[Observation]:
    stored_by_period = {observation["period"]: observation for observation in stored}
    return [
        mark_revision(observation, stored_by_period.get(observation["period"])) for observation in fetched
    ]
