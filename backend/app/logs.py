"""JSON logs. They hold ids and code locations, never text or values that a user entered."""

import logging
import traceback

import structlog


def configure_logging() -> None:
    # Uvicorn's access log prints query strings, which hold sign-in codes and food searches.
    logging.getLogger("uvicorn.access").disabled = True
    # httpx logs each URL, and an APNs URL holds a device token.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(),
        ],
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )


def describe_exception(error: BaseException) -> dict[str, object]:
    """Return log fields for `error` without its message, which can quote user data."""
    frames = traceback.extract_tb(error.__traceback__)
    return {
        "exception_type": type(error).__qualname__,
        "frames": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
    }
