"""An SMTP server on SMTP_PORT that prints each message and saves it in MAIL_DIRECTORY, if set."""

import asyncio
import contextlib
import email
import email.policy
import os
import sys
import time
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session

SEPARATOR = "─" * 72


def format_message(content: bytes) -> str:
    message = email.message_from_bytes(content, policy=email.policy.default)
    body = message.get_body(preferencelist=("plain",))
    body_text = "\n".join(body.get_content().splitlines()) if body else ""
    return f"To: {message['To']}\nSubject: {message['Subject']}\n\n{body_text}\n"


def save_message(text: str, mail_directory: Path) -> None:
    mail_directory.mkdir(parents=True, exist_ok=True)
    # Renamed once complete, so that a test never reads a partial .txt file.
    temporary_path = mail_directory / f"{time.time_ns()}.tmp"
    temporary_path.write_text(text, encoding="utf-8")
    temporary_path.rename(temporary_path.with_suffix(".txt"))


class MailHandler:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        text = format_message(envelope.original_content or b"")
        print(f"{SEPARATOR}\n{text}{SEPARATOR}", flush=True)
        if mail_directory := os.environ.get("MAIL_DIRECTORY"):
            save_message(text, Path(mail_directory))
        return "250 OK"


async def serve_smtp(port: int) -> None:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(MailHandler(), hostname="localhost"), "127.0.0.1", port
    )
    await server.serve_forever()


if __name__ == "__main__":
    try:
        with contextlib.suppress(KeyboardInterrupt):
            asyncio.run(serve_smtp(int(os.environ["SMTP_PORT"])))
    except OSError as error:
        sys.exit(f"Cannot listen on SMTP_PORT: {error}")
