from tests.explorer import ecb, server  # noqa: F401 (fixtures)
