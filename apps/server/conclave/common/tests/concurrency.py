from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from rest_framework.exceptions import APIException


def run_concurrently(functions):
    """Runs each function on its own connection. A refusal's result is its error code."""
    barrier = Barrier(len(functions))

    def run_function(function):
        connection.ensure_connection()
        barrier.wait()
        try:
            return function()
        except APIException as error:
            return error.get_codes()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
