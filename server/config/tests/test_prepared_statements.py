from django.db import connection

from accounts.tokens import find_token


def test_repeated_query_becomes_a_prepared_statement(db):
    for index in range(10):
        find_token(f"key-{index}")

    with connection.cursor() as cursor:
        cursor.execute("SELECT statement FROM pg_prepared_statements")

        assert any('"key_hash" = $1' in statement for (statement,) in cursor.fetchall())
