"""Settings for pytest."""

import os

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES

# One database per process, so that test sessions can run side by side.
DATABASES["default"]["TEST"] = {"NAME": f"test_evenbill_{os.getpid()}"}

# Tests point AI_BASE_URL at their own provider; real credentials are never read.
AI_BASE_URL = ""
AI_API_KEY = "test-api-key"
AI_MODEL = "test-model"

DELTA_INTERVAL_SECONDS = 0
