from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from topcard.tables import load_metadata


def test_migrations_produce_the_schema_of_the_models(context):
    with context.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), load_metadata())

    assert differences == []
