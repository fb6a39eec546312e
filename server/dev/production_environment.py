"""Throwaway values for running the production settings in tests and benchmarks."""

# uvicorn trusts this header from loopback, as it would from the TLS proxy.
HTTPS_HEADERS = {"X-Forwarded-Proto": "https"}


def build_production_environment(*, database_url: str, provider_url: str) -> dict[str, str]:
    return {
        "DJANGO_SETTINGS_MODULE": "evenbill.settings.production",
        "SECRET_KEY": "test-only-secret-key-that-is-longer-than-fifty-characters",
        "ALLOWED_HOSTS": "127.0.0.1",
        "DATABASE_URL": database_url,
        "AI_BASE_URL": provider_url,
        "AI_API_KEY": "test-api-key",
        "AI_MODEL": "test-model",
        "OPERATOR_EMAILS": "",
    }
