from tests.explorer import ecb  # noqa: F401 (fixture)
