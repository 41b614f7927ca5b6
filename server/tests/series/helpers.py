from datetime import UTC, datetime, timedelta

import psycopg

USD = "EXR.D.USD.EUR.SP00.A"
GBP = "EXR.D.GBP.EUR.SP00.A"
GBP_AND_USD = "EXR.D.GBP+USD.EUR.SP00.A"
ABSENT_KEY = "EXR.D.XXX.EUR.SP00.A"
INFLATION = "HICP.M.U2.N.000000.4D0.ANR"


async def get_series(server, key, **parameters):
    return await server.client.get("/series", params={"key": key, **parameters})


async def get_latest(server, *keys):
    return await server.client.get("/latest", params={"keys": ",".join(keys)})


def read_keys(response):
    return [series["key"] for series in response.json()["series"]]


def read_only_series(response):
    [series] = response.json()["series"]
    return series


def read_values(response):
    return [observation["value"] for observation in read_only_series(response)["observations"]]


def read_age_in_days(response):
    return (datetime.now(UTC) - datetime.fromisoformat(response.json()["fetchedAt"])).days


def backdate_stored_rows(database_url, **interval):
    """Move every stored fetch and request time into the past."""
    parameters = {"age": timedelta(**interval)}
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute("UPDATE stored_series SET fetched_at = fetched_at - %(age)s", parameters)
        connection.execute(
            "UPDATE stored_pattern "
            "SET fetched_at = fetched_at - %(age)s, requested_at = requested_at - %(age)s",
            parameters,
        )
