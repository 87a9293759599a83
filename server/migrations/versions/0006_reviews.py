"""Create the review, vote, report and block tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "member_blocks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["blocked_user_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "blocked_user_id"),
    )
    op.create_index("ix_member_blocks_blocked_user_id", "member_blocks", ["blocked_user_id"])
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("stars", sa.SmallInteger(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("would_rebuy", sa.Boolean(), nullable=False),
        sa.Column("curl_pattern", sa.String(40), nullable=True),
        sa.Column("porosity", sa.String(40), nullable=True),
        sa.Column("is_hidden_by_editor", sa.Boolean(), nullable=False),
        sa.Column(
            "anonymous_report_reasons",
            postgresql.ARRAY(sa.String(40)),
            server_default="{}",
            nullable=False,
        ),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.Column(
            "updated_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.Column("helpful_count", sa.Integer(), nullable=False),
        sa.Column("report_count", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("product_id", "user_id"),
    )
    op.create_index(
        "ix_reviews_helpful",
        "reviews",
        [
            "product_id",
            sa.text("helpful_count DESC"),
            sa.text("created_at DESC"),
            sa.text("id DESC"),
        ],
        postgresql_where=sa.text("status = 'visible'"),
        postgresql_include=["user_id", "curl_pattern", "porosity"],
    )
    op.create_index(
        "ix_reviews_newest",
        "reviews",
        ["product_id", sa.text("created_at DESC"), sa.text("id DESC")],
        postgresql_where=sa.text("status = 'visible'"),
        postgresql_include=["user_id", "curl_pattern", "porosity"],
    )
    op.create_index(
        "ix_reviews_ratings",
        "reviews",
        ["product_id", "stars", "would_rebuy"],
        postgresql_where=sa.text("status = 'visible'"),
    )
    op.create_index(
        "ix_reviews_reported",
        "reviews",
        ["report_count"],
        postgresql_where=sa.text("report_count > 0"),
    )
    op.create_index("ix_reviews_user_id", "reviews", ["user_id"])
    op.create_table(
        "helpful_votes",
        sa.Column("review_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["review_id"], ["reviews.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("review_id", "user_id"),
    )
    op.create_index("ix_helpful_votes_user_id", "helpful_votes", ["user_id"])
    op.create_table(
        "review_reports",
        sa.Column("review_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(40), nullable=False),
        sa.Column("is_open", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["review_id"], ["reviews.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("review_id", "user_id"),
    )
    op.create_index("ix_review_reports_user_id", "review_reports", ["user_id"])
    op.create_table(
        "deleted_hidden_reviews",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("is_hidden_by_editor", sa.Boolean(), nullable=False),
        sa.Column(
            "anonymous_report_reasons",
            postgresql.ARRAY(sa.String(40)),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "product_id"),
    )


def downgrade() -> None:
    for table_name in (
        "deleted_hidden_reviews",
        "review_reports",
        "helpful_votes",
        "reviews",
        "member_blocks",
    ):
        op.drop_table(table_name)
