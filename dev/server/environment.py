"""Development defaults for the server's environment variables."""

import os
from pathlib import Path

from sqlalchemy import make_url

DEV_DIRECTORY = Path(__file__).parent.parent
SAMPLE_RANGE_DIRECTORY = DEV_DIRECTORY / "sample-range"

API_PORT = int(os.environ.get("API_PORT", "8000"))
BASE_URL = f"http://127.0.0.1:{API_PORT}"
DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://127.0.0.1/neve_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")
DATA_DIRECTORY = DEV_DIRECTORY / ".data" / str(make_url(DATABASE_URL).database)
