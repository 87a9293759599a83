"""Sends mail through an SMTP server."""

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from curlprint.mail.mailer import MailDeliveryError, MailMessage
from curlprint.production_config import ProductionSettings

SMTP_TIMEOUT_SECONDS = 10


class SmtpMailer:
    def __init__(self, settings: ProductionSettings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Curlprint",
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send_message(self, message: MailMessage) -> None:
        try:
            await self._client.send_message(
                MessageSchema(
                    recipients=[NameEmail(name="", email=message.recipient)],
                    subject=message.subject,
                    body=message.body,
                    subtype=MessageType.plain,
                )
            )
        # A ValueError means that this message's recipient cannot be encoded.
        except (ConnectionErrors, SMTPException, ValueError) as error:
            raise MailDeliveryError from error
