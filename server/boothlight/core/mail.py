import asyncio
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate
from urllib.parse import unquote
from uuid import UUID

import aiosmtplib

from boothlight.core.settings import get_settings

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class EmailContent:
    recipient: str
    sender_name: str
    subject: str
    text: str
    html: str
    reply_to: str | None = None


def collapse_whitespace(value: str) -> str:
    return " ".join(value.split())


def build_message(message_id: UUID, content: EmailContent) -> EmailMessage:
    sender = Address(collapse_whitespace(content.sender_name), addr_spec=get_settings().mail_from)
    message = EmailMessage()
    message["Message-ID"] = f"<{message_id}@{sender.domain}>"
    message["Date"] = formatdate(usegmt=True)
    message["From"] = sender
    message["To"] = content.recipient
    message["Subject"] = collapse_whitespace(content.subject)
    if content.reply_to:
        message["Reply-To"] = content.reply_to
    message.set_content(content.text)
    message.add_alternative(content.html, subtype="html")
    return message


def send_email(message_id: UUID, content: EmailContent) -> None:
    """Send over SMTP_URL: `smtps://` is implicit TLS; `smtp://` uses STARTTLS when offered."""
    url = get_settings().smtp_url
    delivery = aiosmtplib.send(
        build_message(message_id, content),
        recipients=[content.recipient],
        hostname=url.host,
        port=url.port,
        username=unquote(url.username) if url.username else None,
        password=unquote(url.password) if url.password else None,
        local_hostname=get_settings().mail_from.partition("@")[2],
        use_tls=url.scheme == "smtps",
    )
    asyncio.run(asyncio.wait_for(delivery, SMTP_TIMEOUT_SECONDS))
