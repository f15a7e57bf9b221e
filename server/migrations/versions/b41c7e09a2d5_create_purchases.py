"""Create the purchases and purchase_installs tables."""

import sqlalchemy as sa
from alembic import op

revision = "b41c7e09a2d5"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("store", sa.Text, nullable=False),
        sa.Column("store_reference", sa.Text, nullable=False),
        sa.Column("plan", sa.Text, nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True)),
        sa.Column("refresh_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("store", "store_reference"),
    )
    op.create_table(
        "purchase_installs",
        sa.Column(
            "purchase_id",
            sa.Uuid,
            sa.ForeignKey("purchases.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("install_id", sa.Text, primary_key=True, index=True),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("purchase_installs")
    op.drop_table("purchases")
