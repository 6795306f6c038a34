import asyncio
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from boothlight.core.settings import get_settings


class Inbox:
    def __init__(self):
        self.messages = []
        self.recipient_count = 0
        self.recipient_reply = "250 OK"
        self.is_stalled = False

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        self.recipient_count += 1
        while self.is_stalled:
            await asyncio.sleep(0.05)
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def serve_smtp(inbox):
    """Run an SMTP server at SMTP_URL."""
    controller = Controller(
        inbox,
        "127.0.0.1",
        get_settings().smtp_url.port,
        server_hostname="localhost",
        ready_timeout=30,
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
