import re
from typing import Any

import psycopg
from django.core.management import CommandError
from django.db import connection


def get_database_name() -> str:
    return str(connection.settings_dict["NAME"])


def connect_to_maintenance_database() -> psycopg.Connection[Any]:
    """Connect to the `postgres` database of the server at DATABASE_URL."""
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        raise CommandError(describe_connection_error(error)) from error


def describe_connection_error(error: psycopg.OperationalError) -> str:
    host = connection.settings_dict["HOST"] or "localhost"
    address = f"{host}:{connection.settings_dict['PORT'] or 5432}"
    example_url = f"postgres://USER:PASSWORD@{address}/{get_database_name()}"
    if refusal := re.search(r"(?:FATAL|fe_sendauth):\s+(.+)", str(error)):
        reason = refusal[1]
        return (
            f"PostgreSQL at {address} refused the login ({reason}). Set DATABASE_URL={example_url}"
        )
    return (
        f"PostgreSQL is not reachable at {address}. Start it, or set DATABASE_URL to its address."
    )
