"""The interface to outgoing email."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail server is unreachable or has refused the message."""


class Mailer(Protocol):
    async def send_message(self, message: MailMessage) -> None:
        """Send `message` as plain text, or raise `MailDeliveryError`."""
