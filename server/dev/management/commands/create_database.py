from typing import Any

from django.core.management import BaseCommand, CommandError
from psycopg import errors, sql

from dev.database import connect_to_maintenance_database, get_database_name

# A cluster initialized in the C locale defaults to SQL_ASCII, where varchar(n) counts bytes.
CREATE_STATEMENT = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")


class Command(BaseCommand):
    help = "Create the database at DATABASE_URL if it does not exist."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        name = get_database_name()
        with connect_to_maintenance_database() as connection:
            if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
                return
            try:
                connection.execute(CREATE_STATEMENT.format(sql.Identifier(name)))
            except errors.InsufficientPrivilege as error:
                role = connection.info.user
                raise CommandError(
                    f"PostgreSQL role {role} may not create the database {name}. "
                    f'As a superuser, run: ALTER ROLE "{role}" CREATEDB'
                ) from error
        self.stdout.write(f"Created the database {name}.")
