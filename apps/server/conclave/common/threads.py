from collections.abc import Callable
from typing import ParamSpec, TypeVar

from channels.db import database_sync_to_async

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


async def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Runs blocking code that may use the database, in parallel with other such calls."""
    return await database_sync_to_async(function, thread_sensitive=False)(*args, **kwargs)
