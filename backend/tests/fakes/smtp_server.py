from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.fakes.mail import SIGN_IN_CODE
from tests.loopback import find_free_port

ACCEPTED_REPLY = "250 OK"


class SmtpInbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.recipients = []
        self.recipient_reply = ACCEPTED_REPLY
        self.data_reply = ACCEPTED_REPLY

    def read_sign_in_code(self):
        return SIGN_IN_CODE.findall(self.messages[-1]["Subject"])[0]

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        self.recipients.append(address)
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  Named by aiosmtpd.
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.data_reply


@contextmanager
def serve_smtp():
    inbox = SmtpInbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=inbox.port)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
