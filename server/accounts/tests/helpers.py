from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from rest_framework.test import APIClient

from accounts.tokens import issue_token


def create_token_client(token_key):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Token {token_key}")
    return client


def create_member_client(member):
    return create_token_client(issue_token(member))


def run_concurrently(*functions):
    """Start `functions` together, each on its own thread and connection, and return the results.

    The calling test needs `django_db(transaction=True)`.
    """
    barrier = Barrier(len(functions), timeout=30)

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def verify_code(email, code):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def get_error(response):
    """Return the status code and error code of `response`."""
    return response.status_code, response.json()["code"]
