from typing import Any

from django.core.management import BaseCommand
from psycopg import sql

from dev.database import connect_to_maintenance_database, get_database_name

# DROP DATABASE ... WITH (FORCE) would also terminate an autovacuum worker, which a role without
# pg_signal_backend may not do. A plain DROP DATABASE cancels that worker itself.
TERMINATE_STATEMENT = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = %s AND usename = current_user
"""
DROP_STATEMENT = sql.SQL("DROP DATABASE IF EXISTS {}")


class Command(BaseCommand):
    help = "Drop the database at DATABASE_URL if it exists, closing this role's connections to it."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        name = get_database_name()
        with connect_to_maintenance_database() as connection:
            connection.execute(TERMINATE_STATEMENT, [name])
            connection.execute(DROP_STATEMENT.format(sql.Identifier(name)))
