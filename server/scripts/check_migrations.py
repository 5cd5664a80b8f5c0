"""Exit non-zero if the migrations do not produce the tables that nineup_server/tables.py declares."""

from devtools.databases import create_temporary_database, run_alembic

if __name__ == "__main__":
    with create_temporary_database() as database_url:
        run_alembic(database_url, "check")
