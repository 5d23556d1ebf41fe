import logging
import re

LEMMA_ID_PARAMETER = re.compile(r"lemmaId=\S*")


class LemmaIdFilter(logging.Filter):
    """Removes looked-up words from the URLs in runserver's access log and Daphne's warnings."""

    def filter(self, record: logging.LogRecord) -> bool:
        record.msg = LEMMA_ID_PARAMETER.sub("[redacted]", record.getMessage())
        record.args = None
        return True
