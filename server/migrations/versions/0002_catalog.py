"""Create the ingredient dictionary, products, their search vocabulary and favorites."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    _create_ingredients_table()
    _create_search_words_table()
    _create_products_table()
    _set_product_column_storage()
    _create_favorites_table()


def downgrade() -> None:
    op.drop_table("favorites")
    op.drop_table("products")
    op.drop_table("search_words")
    op.drop_table("ingredients")


def _create_ingredients_table() -> None:
    op.create_table(
        "ingredients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("bundled_name", sa.Text(), nullable=True),
        sa.Column("inci_name", sa.Text(), nullable=False),
        sa.Column("common_name", sa.Text(), nullable=True),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("functions", postgresql.ARRAY(sa.String(40)), nullable=False),
        sa.Column("keywords", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("explanation", sa.Text(), nullable=False),
        sa.Column("is_editor_modified", sa.Boolean(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("match_words", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "updated_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ingredients")),
        sa.UniqueConstraint("bundled_name", name=op.f("uq_ingredients_bundled_name")),
    )
    op.create_index(
        "uq_ingredients_inci_name",
        "ingredients",
        [sa.literal_column("lower(inci_name)")],
        unique=True,
    )


def _create_search_words_table() -> None:
    op.create_table(
        "search_words",
        sa.Column("word", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("pk_search_words")),
    )
    op.create_index(
        "ix_search_words_word",
        "search_words",
        ["word"],
        postgresql_using="gist",
        postgresql_ops={"word": "gist_trgm_ops"},
    )


def _create_products_table() -> None:
    op.create_table(
        "products",
        # PostgreSQL decodes a row from the left, so the columns that scans read come first.
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("high_porosity_butter_or_oil_weight", sa.Integer(), nullable=False),
        sa.Column("high_porosity_protein_weight", sa.Integer(), nullable=False),
        sa.Column("low_porosity_humectant_weight", sa.Integer(), nullable=False),
        sa.Column("low_porosity_butter_weight", sa.Integer(), nullable=False),
        sa.Column("moisture_humectant_or_emollient_weight", sa.Integer(), nullable=False),
        sa.Column("definition_fatty_alcohol_weight", sa.Integer(), nullable=False),
        sa.Column("dry_scalp_harsh_surfactant_weight", sa.Integer(), nullable=False),
        sa.Column("tight_curls_drying_alcohol_weight", sa.Integer(), nullable=False),
        sa.Column("tight_curls_insoluble_silicone_weight", sa.Integer(), nullable=False),
        sa.Column("listed_avoid_mask", sa.Integer(), nullable=False),
        sa.Column("possible_avoid_mask", sa.Integer(), nullable=False),
        sa.Column("is_scorable", sa.Boolean(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("category", sa.String(40), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("supported_goals", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("match_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("rating_avg", sa.Double(), nullable=True),
        sa.Column("submitted_by", sa.Uuid(), nullable=True),
        sa.Column("is_editor_modified", sa.Boolean(), nullable=False),
        sa.Column("rebuy_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("label_text", sa.Text(), nullable=False),
        sa.Column("claims", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("price_tier", sa.SmallInteger(), nullable=True),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("source", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("label_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("analysis_version", sa.Text(), nullable=False),
        sa.Column("label", sa.JSON(), nullable=False),
        sa.Column("scoring_label", sa.JSON(), nullable=False),
        sa.Column("unknown_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("has_inexact_match", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["submitted_by"],
            ["users.id"],
            name=op.f("fk_products_submitted_by"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(op.f("ix_products_category"), "products", ["category"])
    op.create_index(
        "ix_products_popularity",
        "products",
        [sa.literal_column("is_scorable DESC"), sa.literal_column("review_count DESC"), "id"],
        postgresql_where=sa.text("status = 'published'"),
    )
    op.create_index(
        "ix_products_search_text",
        "products",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_products_submitted_by"), "products", ["submitted_by"])
    op.create_index(
        "uq_products_barcode",
        "products",
        ["barcode"],
        unique=True,
        postgresql_where=sa.text("status != 'rejected'"),
    )


def _set_product_column_storage() -> None:
    """Keep the columns that scans read uncompressed and in the row, ahead of the label columns."""
    for column_name in ("search_text", "supported_goals", "match_vector"):
        op.execute(f"ALTER TABLE products ALTER COLUMN {column_name} SET STORAGE MAIN")


def _create_favorites_table() -> None:
    op.create_table(
        "favorites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_favorites_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favorites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "product_id", name=op.f("pk_favorites")),
    )
    op.create_index(op.f("ix_favorites_product_id"), "favorites", ["product_id"])
