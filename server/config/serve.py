"""Runs one production server process.

The `daphne` command is not used because its access log would record each looked-up lemmaId.
"""

import argparse
import sys
from functools import partial

from daphne.endpoints import build_endpoint_description_strings
from daphne.server import Server
from twisted.internet import reactor, threads

from config.asgi import application, http_application

# Twisted's default of 50 drops connections that arrive in a burst.
LISTEN_BACKLOG = 1024
# The app sends nothing on the socket.
MAX_WEBSOCKET_MESSAGE_BYTES = 1024


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()
    [endpoint] = build_endpoint_description_strings(host=arguments.host, port=arguments.port)
    server = Server(
        application,
        endpoints=[f"{endpoint}:backlog={LISTEN_BACKLOG}"],
        websocket_max_message_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        websocket_max_frame_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )
    # Running requests need the event loop to finish. Without this wait, exit would hang on them.
    wait_for_requests = partial(threads.deferToThread, http_application.executor.shutdown)
    reactor.addSystemEventTrigger("before", "shutdown", wait_for_requests)
    server.run()
    if server.abort_start:
        sys.exit(1)


if __name__ == "__main__":
    main()
