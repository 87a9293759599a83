"""The ingredient dictionary as the database holds it: the bundled entries and editors' changes."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, Text, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from curlprint.database import Base, create_enum_type
from curlprint.dictionary.entries import IngredientEntry
from curlprint.dictionary.functions import IngredientFunction
from curlprint.labels.index import extract_entry_match_words
from curlprint.text_search import build_search_text


class IngredientRow(Base):
    __tablename__ = "ingredients"
    __table_args__ = (Index("uq_ingredients_inci_name", text("lower(inci_name)"), unique=True),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    bundled_name: Mapped[str | None] = mapped_column(unique=True)
    """The entry's key in the bundled dictionary, which outlives a change of `inci_name`."""
    inci_name: Mapped[str]
    common_name: Mapped[str | None]
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text))
    functions: Mapped[list[IngredientFunction]] = mapped_column(
        ARRAY(create_enum_type(IngredientFunction))
    )
    keywords: Mapped[list[str]] = mapped_column(ARRAY(Text))
    explanation: Mapped[str]
    is_editor_modified: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str]
    match_words: Mapped[list[str]] = mapped_column(ARRAY(Text))
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now(), onupdate=func.now())

    def get_entry(self) -> IngredientEntry:
        return IngredientEntry(
            inci_name=self.inci_name,
            common_name=self.common_name,
            aliases=tuple(self.aliases),
            functions=tuple(self.functions),
            keywords=tuple(self.keywords),
            explanation=self.explanation,
        )

    def set_entry(self, entry: IngredientEntry) -> None:
        """Copy `entry` to the row, with the columns derived from it."""
        self.inci_name = entry.inci_name
        self.common_name = entry.common_name
        self.aliases = list(entry.aliases)
        self.functions = list(entry.functions)
        self.keywords = list(entry.keywords)
        self.explanation = entry.explanation
        self.search_text = build_search_text(
            entry.inci_name, entry.common_name or "", *entry.aliases, *entry.keywords
        )
        self.match_words = extract_entry_match_words(entry)
