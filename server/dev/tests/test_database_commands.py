import secrets
from contextlib import closing

import psycopg
import pytest
from django.core.management import CommandError, call_command
from django.db import connection

from dev.database import connect_to_maintenance_database, describe_connection_error


@pytest.fixture
def database_name(monkeypatch):
    name = f"lotbook_test_{secrets.token_hex(6)}"
    monkeypatch.setitem(connection.settings_dict, "NAME", name)
    yield name
    call_command("drop_database")


def list_database_names():
    with connect_to_maintenance_database() as maintenance_connection:
        return [
            name for (name,) in maintenance_connection.execute("SELECT datname FROM pg_database")
        ]


@pytest.mark.parametrize("run_count", [1, 2])
def test_create_database_leaves_the_database_present(database_name, run_count):
    for _ in range(run_count):
        call_command("create_database")

    assert database_name in list_database_names()


def test_drop_database_removes_the_database(database_name):
    call_command("create_database")

    call_command("drop_database")

    assert database_name not in list_database_names()


def test_drop_database_removes_a_database_with_an_open_connection(database_name):
    call_command("create_database")

    with closing(psycopg.connect(**connection.get_connection_params())):
        call_command("drop_database")

    assert database_name not in list_database_names()


def test_stopped_server_is_reported_in_one_line(monkeypatch, closed_port):
    monkeypatch.setitem(connection.settings_dict, "HOST", "127.0.0.1")
    monkeypatch.setitem(connection.settings_dict, "PORT", closed_port)

    with pytest.raises(CommandError, match=r"^PostgreSQL is not reachable at 127\.0\.0\.1:.*$"):
        call_command("create_database")


@pytest.mark.parametrize(
    ("prefix", "reason"),
    [
        ("FATAL: ", 'password authentication failed for user "lotbook"'),
        ("FATAL: ", 'role "lotbook" does not exist'),
        ("fe_sendauth:", "no password supplied"),
    ],
)
def test_refused_login_is_reported_with_its_reason(prefix, reason):
    error = psycopg.OperationalError(
        "connection failed: connection to server at ::1 failed: Connection refused\n"
        f"- connection failed: connection to server at 127.0.0.1 failed: {prefix} {reason}\n"
    )

    assert f"refused the login ({reason}). Set DATABASE_URL=" in describe_connection_error(error)
