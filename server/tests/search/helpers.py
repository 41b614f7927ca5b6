from tests.explorer import run_search

ALL_FUNDS = {"keyPattern": "IVF", "scheme": "all"}
ALL_PRICES = {"keyPattern": "HICP", "frequency": "M", "scheme": "all"}


async def summarize_search(server, **parameters):
    result = await run_search(server, **parameters)
    return result["status"], len(result["series"])


def read_data_paths(ecb):
    return [path for path in ecb.paths if path.startswith("/data/")]
