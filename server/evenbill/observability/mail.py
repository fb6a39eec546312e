"""Error mail to the operator. It carries only an exception's type and stack frames."""

import logging
from concurrent.futures import ThreadPoolExecutor

from django.conf import settings
from django.core.mail import send_mail

from evenbill.observability.formatting import describe_exception

logger = logging.getLogger(__name__)

REPEAT_INTERVAL_SECONDS = 10 * 60


class OperatorMailHandler(logging.Handler):
    """Mails each distinct stack trace at most once per REPEAT_INTERVAL_SECONDS and process."""

    def __init__(self) -> None:
        super().__init__(logging.ERROR)
        self._last_sent_times: dict[str, float] = {}
        # Records are emitted on the event loop, which must not wait for SMTP.
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="mail")

    def emit(self, record: logging.LogRecord) -> None:
        exception = record.exc_info[1] if record.exc_info else None
        # `django.security` reports client errors, such as a wrong Host header.
        is_client_error = record.name.startswith("django.security")
        if exception is None or is_client_error or not settings.OPERATOR_EMAILS:
            return

        description = describe_exception(exception)
        body = "\n".join([description["type"], "", *description["frames"]])
        last_sent_time = self._last_sent_times.get(body)
        if last_sent_time is None or record.created - last_sent_time >= REPEAT_INTERVAL_SECONDS:
            self._last_sent_times[body] = record.created
            self._executor.submit(send_operator_mail, f"[Evenbill] {description['type']}", body)

    def close(self) -> None:
        self._executor.shutdown()
        super().close()


def send_operator_mail(subject: str, body: str) -> None:
    try:
        send_mail(subject, body, settings.SERVER_EMAIL, settings.OPERATOR_EMAILS)
    except OSError:
        # Below ERROR, so that this record is not mailed in turn.
        logger.warning("operator_mail_failed", exc_info=True)
