"""Production settings. A missing secret raises ImproperlyConfigured at start-up."""

from django.core.exceptions import ImproperlyConfigured

from evenbill.settings.base import *  # noqa: F403
from evenbill.settings.base import build_database_settings, env

REQUIRED_VARIABLES = [
    "SECRET_KEY",
    "ALLOWED_HOSTS",
    "DATABASE_URL",
    "AI_BASE_URL",
    "AI_API_KEY",
    "AI_MODEL",
]

if missing_variables := [name for name in REQUIRED_VARIABLES if not env.str(name, "").strip()]:
    raise ImproperlyConfigured(f"Set the environment variables {', '.join(missing_variables)}.")

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = {"default": build_database_settings(env.str("DATABASE_URL"))}

AI_BASE_URL = env.str("AI_BASE_URL")
AI_API_KEY = env.str("AI_API_KEY")
AI_MODEL = env.str("AI_MODEL")

CSRF_COOKIE_SECURE = True
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_REDIRECT_EXEMPT = [r"^healthz$"]
SECURE_SSL_REDIRECT = True
