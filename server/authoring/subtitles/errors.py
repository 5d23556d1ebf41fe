class SubtitleError(Exception):
    """A subtitle file that cannot be imported. The message is shown to the editor."""

    def __init__(self, file_name: str, cause: str) -> None:
        super().__init__(f"{file_name}: {cause}")
