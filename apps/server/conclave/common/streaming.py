"""Moves large bodies in small blocks, so that memory use does not depend on their size."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from tempfile import TemporaryFile

from django.core.files import File
from django.core.files.storage import default_storage
from rest_framework.request import Request

BLOCK_BYTES = 512 * 1024


@contextmanager
def spool_body(request: Request, *, max_bytes: int) -> Iterator[File]:
    """Yields a temporary file with the first `max_bytes` of the request's body."""
    with TemporaryFile() as file:
        while block := request.read(min(BLOCK_BYTES, max_bytes - file.tell())):
            file.write(block)
        file.seek(0)
        yield File(file, name="body")


async def stream_object(object_key: str) -> AsyncIterator[bytes]:
    # Under ASGI, Django would buffer the whole of a synchronous iterator.
    with await asyncio.to_thread(default_storage.open, object_key) as file:
        while block := await asyncio.to_thread(file.read, BLOCK_BYTES):
            yield block
