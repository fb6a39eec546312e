import logging.config


def configure_logging(options: dict[str, str]) -> None:
    """Install the content-free handlers only. Django calls this with `settings.LOGGING`."""
    propagate_only = {"handlers": [], "propagate": True}
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": "evenbill.observability.formatting.JsonFormatter"}},
            "handlers": {
                "console": {"class": "logging.StreamHandler", "formatter": "json"},
                "mail": {"()": "evenbill.observability.mail.OperatorMailHandler"},
            },
            "root": {"handlers": ["console", "mail"], "level": options["level"]},
            "loggers": {
                # Removes the handlers that Django and uvicorn install.
                "django": propagate_only,
                "uvicorn": propagate_only,
                # Both repeat RequestLogMiddleware's entry, with the client address or raw path.
                "django.request": {"level": "ERROR"},
                "uvicorn.access": {"handlers": [], "propagate": False},
            },
        }
    )
    logging.captureWarnings(True)
