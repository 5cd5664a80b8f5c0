"""Create the share and rate limit tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "shares",
        sa.Column("code", sa.String(4), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("schema_version", sa.Integer, nullable=False),
        sa.Column("payload", sa.LargeBinary, nullable=False),
        sa.Column("revoke_token_hash", sa.LargeBinary),
    )
    op.create_index("ix_shares_revoke_token_hash", "shares", ["revoke_token_hash"])
    # EXTERNAL turns off compression, which would cost CPU time on every read and write of a payload.
    op.execute("ALTER TABLE shares ALTER COLUMN payload SET STORAGE EXTERNAL")

    op.create_table(
        "lookups",
        sa.Column("client_key", sa.LargeBinary, primary_key=True),
        sa.Column("code", sa.String(4), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )

    op.create_table(
        "exports",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("client_key", sa.LargeBinary, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_exports_client_key_created_at", "exports", ["client_key", "created_at"])


def downgrade() -> None:
    op.drop_table("exports")
    op.drop_table("lookups")
    op.drop_table("shares")
