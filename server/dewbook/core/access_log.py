import logging
import re

# An unsubscribe link is the only URL that holds a credential.
TOKEN_PATH_PATTERN = re.compile(r"(?<=/unsubscribe/).+")


def install_access_log_filter() -> None:
    logging.getLogger("uvicorn.access").addFilter(_mask_tokens)


def _mask_tokens(record: logging.LogRecord) -> bool:
    # uvicorn's formatter unpacks `args`, so their number and order must stay.
    if isinstance(record.args, tuple):
        record.args = tuple(
            TOKEN_PATH_PATTERN.sub("***", argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True
