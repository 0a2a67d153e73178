"""JSON logs that hold no request data.

Exception messages are where a question, an answer or an installId would leak, so an exception is
logged as its type and stack only. This applies to every library's records too.
"""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def configure_logging() -> None:
    """Sends every logger's records to stderr as JSON, and turns off uvicorn's access log."""
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.addFilter(_has_no_client_address)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[_redact_library_message],
            processors=[
                structlog.stdlib.add_log_level,
                structlog.processors.TimeStamper(fmt="iso"),
                _redact_exception,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    # Debug records can hold request data, whichever level a library's own logger has.
    handler.setLevel(logging.INFO)
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)

    for name, propagate in (("uvicorn", True), ("uvicorn.access", False)):
        logger = logging.getLogger(name)
        logger.handlers.clear()
        logger.propagate = propagate


def _has_no_client_address(record: logging.LogRecord) -> bool:
    # Uvicorn logs a refused WebSocket handshake, with the client's address, to its error log.
    return '"WebSocket ' not in str(record.msg)


def _redact_library_message(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    # asyncio appends the repr of a failed task, and so of its exception, as further lines.
    event["event"] = event["event"].partition("\n")[0]
    return event


def _redact_exception(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    if exc_info and exc_info[0]:
        error_type, _, stack = exc_info
        event["error_type"] = error_type.__name__
        event["stack"] = [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(stack)
        ]
    return event
