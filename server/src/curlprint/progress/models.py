"""A dated record of how a member's hair looks and feels."""

import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from curlprint.database import Base


class ProgressEntryRow(Base):
    __tablename__ = "progress_entries"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    date: Mapped[datetime.date]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    moisture: Mapped[int]
    definition: Mapped[int]
    frizz: Mapped[int]
    length_cm: Mapped[float | None]
    note: Mapped[str]
    product_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[datetime.datetime] = mapped_column(server_default=func.now())
