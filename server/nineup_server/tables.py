from sqlalchemy import BigInteger, Column, DateTime, Identity, Index, Integer, LargeBinary, MetaData, String, Table

metadata = MetaData(naming_convention={"ix": "ix_%(table_name)s_%(column_0_N_name)s", "pk": "pk_%(table_name)s"})

shares = Table(
    "shares",
    metadata,
    Column("code", String(4), primary_key=True),
    Column("created_at", DateTime(timezone=True), nullable=False),
    Column("expires_at", DateTime(timezone=True), nullable=False),
    Column("schema_version", Integer, nullable=False),
    # Compact UTF-8 JSON. Bytes are served without parsing or decoding, and jsonb would reject \u0000.
    Column("payload", LargeBinary, nullable=False),
    Column("revoke_token_hash", LargeBinary, index=True),
)

# One row per distinct code that a client requested, whether or not the code was live.
lookups = Table(
    "lookups",
    metadata,
    Column("client_key", LargeBinary, primary_key=True),
    Column("code", String(4), primary_key=True),
    Column("created_at", DateTime(timezone=True), nullable=False),
)

# One row per export. It has no reference to the share, so revoking a share does not refund the export.
exports = Table(
    "exports",
    metadata,
    Column("id", BigInteger, Identity(), primary_key=True),
    Column("client_key", LargeBinary, nullable=False),
    Column("created_at", DateTime(timezone=True), nullable=False),
    Index(None, "client_key", "created_at"),
)
