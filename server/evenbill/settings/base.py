"""Settings shared by every environment. docs/deployment.md describes each variable."""

from typing import Any

import environ

env = environ.Env()


def build_database_settings(database_url: str) -> dict[str, Any]:
    """Return a `DATABASES` entry with a connection pool for the PostgreSQL `database_url`."""
    database: dict[str, Any] = env.db_url_config(database_url)
    database["OPTIONS"] = {
        "connect_timeout": 5,
        "server_side_binding": True,
        **database.get("OPTIONS", {}),
        "pool": {
            "min_size": 1,
            "max_size": env.int("DATABASE_POOL_SIZE", 4),
            "timeout": env.float("DATABASE_TIMEOUT_SECONDS", 5),
            # Ends the reconnection backoff early, so that the next request tries at once.
            "reconnect_timeout": 5,
        },
    }
    return database


# The debug page prints local variables, which hold request content.
DEBUG = False

INSTALLED_APPS = [
    "rest_framework",
    "drf_spectacular",
    "evenbill.devices",
    "evenbill.entitlements",
    "evenbill.limits",
    "evenbill.runs",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "evenbill.urls"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False
USE_TZ = True

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["evenbill.devices.authentication.DeviceAuthentication"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "evenbill.api.negotiation.JsonOnlyNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_PARSER_CLASSES": ["evenbill.api.parsers.JsonParser"],
    "DEFAULT_PERMISSION_CLASSES": [],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "evenbill.api.schema.ApiSchema",
    "EXCEPTION_HANDLER": "evenbill.api.exception_handlers.handle_exception",
    "UNAUTHENTICATED_USER": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Evenbill API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "ENFORCE_NON_BLANK_FIELDS": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Without the default enum hook, enums stay inline and same-named fields cannot collide.
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enum_id_removal"],
}

# Replaces Django's default configuration, whose mail handler includes exception messages.
LOGGING_CONFIG = "evenbill.observability.config.configure_logging"
LOGGING = {"level": env.str("LOG_LEVEL", "INFO")}

# Operator error mail
OPERATOR_EMAILS = env.list("OPERATOR_EMAILS", default=[])
SERVER_EMAIL = env.str("SERVER_EMAIL", "evenbill@localhost")
EMAIL_HOST = env.str("EMAIL_HOST", "localhost")
EMAIL_PORT = env.int("EMAIL_PORT", 587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", "")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", "")
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", True)
EMAIL_TIMEOUT = 10

# Background job
CELERY_BROKER_URL = env.str("REDIS_URL", "redis://localhost:6379/0")
CELERY_TASK_IGNORE_RESULT = True

# Request limits
MAX_BODY_BYTES = 256 * 1024
MAX_RUN_CHARACTERS = 60_000

# Entitlement
FREE_RUN_LIMIT = 3
DAILY_RUN_LIMIT = 100
RECEIPT_VERIFIER = "evenbill.entitlements.receipts.UnavailableReceiptVerifier"

# Spend limits
DEVICES_PER_ADDRESS_PER_HOUR = env.int("DEVICES_PER_ADDRESS_PER_HOUR", 10)
CONCURRENT_RUNS_PER_DEVICE = env.int("CONCURRENT_RUNS_PER_DEVICE", 3)
ABORTED_RUNS_PER_DEVICE_PER_DAY = env.int("ABORTED_RUNS_PER_DEVICE_PER_DAY", 20)
FAILED_RUNS_PER_DEVICE_PER_DAY = env.int("FAILED_RUNS_PER_DEVICE_PER_DAY", 50)
FREE_RUNS_PER_DAY = env.int("FREE_RUNS_PER_DAY", 5_000)

# Provider
AI_MAX_OUTPUT_TOKENS = env.int("AI_MAX_OUTPUT_TOKENS", 8_000)
AI_TOKEN_LIMIT_PARAMETER = env.str("AI_TOKEN_LIMIT_PARAMETER", "max_completion_tokens")
AI_IDLE_TIMEOUT_SECONDS = env.float("AI_IDLE_TIMEOUT_SECONDS", 30)
AI_TOTAL_TIMEOUT_SECONDS = env.float("AI_TOTAL_TIMEOUT_SECONDS", 180)

# Streaming
DELTA_INTERVAL_SECONDS = env.float("DELTA_INTERVAL_SECONDS", 0.15)
MAX_DELTAS_PER_SECOND = env.int("MAX_DELTAS_PER_SECOND", 800)
HEARTBEAT_INTERVAL_SECONDS = env.float("HEARTBEAT_INTERVAL_SECONDS", 10)
RUN_LEASE_SECONDS = env.float("RUN_LEASE_SECONDS", AI_TOTAL_TIMEOUT_SECONDS + 30)
