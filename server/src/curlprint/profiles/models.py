"""The stored hair profile, one per member."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from curlprint.database import Base, create_enum_type
from curlprint.profiles.schemas import (
    AvoidGroup,
    CurlPattern,
    Density,
    Goal,
    Porosity,
    Scalp,
    Thickness,
)


class HairProfileRow(Base):
    __tablename__ = "hair_profiles"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    curl_pattern: Mapped[CurlPattern]
    porosity: Mapped[Porosity]
    density: Mapped[Density]
    thickness: Mapped[Thickness]
    scalp: Mapped[Scalp]
    goals: Mapped[list[Goal]] = mapped_column(ARRAY(create_enum_type(Goal)))
    avoid: Mapped[list[AvoidGroup]] = mapped_column(ARRAY(create_enum_type(AvoidGroup)))
    custom_avoid: Mapped[list[str]] = mapped_column(ARRAY(Text))
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
