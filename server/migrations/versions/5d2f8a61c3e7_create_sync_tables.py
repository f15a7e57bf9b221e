"""Create the sync tables"""

import sqlalchemy as sa
from alembic import op

revision = "5d2f8a61c3e7"
down_revision = "5d83f1c6e920"


def upgrade() -> None:
    op.create_table(
        "sync_groups",
        sa.Column("key_hash", sa.String(64), primary_key=True),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
    )
    op.create_table(
        "sync_records",
        sa.Column(
            "key_hash",
            sa.String(64),
            sa.ForeignKey("sync_groups.key_hash", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("project_id", sa.String(64), primary_key=True),
        sa.Column("id", sa.String(64), primary_key=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ciphertext", sa.LargeBinary(), nullable=False),
        sa.UniqueConstraint("key_hash", "revision"),
    )


def downgrade() -> None:
    op.drop_table("sync_records")
    op.drop_table("sync_groups")
