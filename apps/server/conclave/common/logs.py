import logging
import re

# JWTs, invite tokens and meeting codes. Django logs the path of each failed request.
CREDENTIAL_PATTERN = re.compile(r"eyJ[\w-]+\.[\w-]+\.[\w-]+|\b[0-9a-fA-F]{32}\b|(?<=/)\d{10}\b")


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return CREDENTIAL_PATTERN.sub("[redacted]", super().format(record))
