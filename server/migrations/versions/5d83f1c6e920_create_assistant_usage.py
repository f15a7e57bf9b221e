"""Create the assistant's usage tables"""

import sqlalchemy as sa
from alembic import op

revision = "5d83f1c6e920"
down_revision = "b41c7e09a2d5"


def upgrade() -> None:
    op.create_table(
        "assistant_usage",
        sa.Column("install_id", sa.String(), nullable=False),
        sa.Column("initial_utc_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("question_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("install_id", name=op.f("pk_assistant_usage")),
    )
    op.create_table(
        "assistant_budget_usage",
        sa.Column("utc_date", sa.Date(), nullable=False),
        sa.Column("is_member", sa.Boolean(), nullable=False),
        sa.Column("call_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("utc_date", "is_member", name=op.f("pk_assistant_budget_usage")),
    )


def downgrade() -> None:
    op.drop_table("assistant_budget_usage")
    op.drop_table("assistant_usage")
