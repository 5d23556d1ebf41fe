from pathlib import Path


class DataFileError(Exception):
    """A dictionary or corpus file is unreadable or malformed. The message names the file."""


def read_lines(path: Path) -> list[tuple[int, str]]:
    """Return the lines of a UTF-8 file that are not blank, each with its 1-based number."""
    try:
        text = path.read_text(encoding="utf-8-sig")
    except OSError as error:
        raise DataFileError(f"{path}: {error.strerror}") from error
    except UnicodeDecodeError as error:
        raise DataFileError(f"{path}: not a UTF-8 text file") from error
    return [(number, line) for number, line in enumerate(text.split("\n"), 1) if line.strip()]
