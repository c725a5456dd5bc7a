import logging
import sys

import structlog


def configure_dev_logging() -> None:
    """Print only warnings and errors, with the exception text that production logs omit."""
    structlog.configure(
        processors=[
            lambda _logger, _level, event: {"event": event["event"], "exc_info": True},
            structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
        logger_factory=structlog.PrintLoggerFactory(sys.stderr),
    )
