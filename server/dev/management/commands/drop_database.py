from typing import Any

from django.core.management import BaseCommand
from psycopg import sql

from dev.database import connect_to_maintenance_database, get_database_name


class Command(BaseCommand):
    help = "Drop the database at DATABASE_URL if it exists, closing its connections."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        with connect_to_maintenance_database() as connection:
            connection.execute(statement.format(sql.Identifier(get_database_name())))
