"""Development settings: the mock provider, the fake receipt verifier, CORS and any Host."""

from corsheaders.defaults import default_headers

from evenbill.settings.base import *  # noqa: F403
from evenbill.settings.base import INSTALLED_APPS, MIDDLEWARE, build_database_settings, env

SECRET_KEY = "development-only-secret-key"
ALLOWED_HOSTS = ["*"]  # A phone connects by the computer's LAN address.
DATABASE_URL = env.str("DATABASE_URL", "postgresql://localhost:5432/evenbill")
DATABASES = {"default": build_database_settings(DATABASE_URL)}

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = [*default_headers, "cache-control", "x-time-zone"]

AI_BASE_URL = env.str("AI_BASE_URL", f"http://127.0.0.1:{env.int('MOCK_PORT', 8787)}/v1")
AI_API_KEY = env.str("AI_API_KEY", "mock-key")
AI_MODEL = env.str("AI_MODEL", "mock-model")

RECEIPT_VERIFIER = "dev.fake_receipts.FakeReceiptVerifier"

# End-to-end tests create a device each, all from one address.
DEVICES_PER_ADDRESS_PER_HOUR = env.int("DEVICES_PER_ADDRESS_PER_HOUR", 1_000_000)
FREE_RUNS_PER_DAY = env.int("FREE_RUNS_PER_DAY", 1_000_000)
