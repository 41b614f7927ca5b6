"""Prints the OpenAPI document."""

import json

from eurogauge.config import Settings
from eurogauge.main import create_app

if __name__ == "__main__":
    # The app is never started, so it needs no database.
    app = create_app(Settings(database_url=""))
    print(json.dumps(app.openapi(), indent=2))
