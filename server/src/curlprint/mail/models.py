"""Mail waiting to be sent."""

from datetime import datetime

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from curlprint.database import Base


class QueuedMailRow(Base):
    """Deleted once it is sent or has expired."""

    __tablename__ = "queued_mail"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    expires_at: Mapped[datetime]
