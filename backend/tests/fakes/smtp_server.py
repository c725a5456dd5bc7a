from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.loopback import find_free_port


class SmtpInbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  Named by aiosmtpd.
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def serve_smtp():
    inbox = SmtpInbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=inbox.port)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
