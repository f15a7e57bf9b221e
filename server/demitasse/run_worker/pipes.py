"""Non-blocking pipe I/O. asyncio's streams cannot report that a pipe is empty."""

import asyncio
import os
from collections.abc import Sequence

# The largest capacity that an unprivileged process can give a pipe.
MAX_PIPE_BYTES = 1024 * 1024


def read_available_bytes(descriptor: int, max_bytes: int = MAX_PIPE_BYTES) -> bytes | None:
    """Returns None if the pipe is empty, and b"" at EOF."""
    try:
        return os.read(descriptor, max_bytes)
    except BlockingIOError:
        return None


async def read_exact_bytes(descriptor: int, size_bytes: int) -> bytes:
    data = bytearray()
    while len(data) < size_bytes:
        chunk = read_available_bytes(descriptor, size_bytes - len(data))
        if chunk is None:
            await wait_until_readable([descriptor])
        elif chunk:
            data += chunk
        else:
            raise EOFError(f"pipe ended after {len(data)} of {size_bytes} bytes")
    return bytes(data)


async def write_all_bytes(descriptor: int, data: bytes) -> None:
    remaining = memoryview(data)
    while remaining:
        try:
            remaining = remaining[os.write(descriptor, remaining) :]
        except BlockingIOError:
            await _wait_until_writable(descriptor)


async def wait_until_readable(descriptors: Sequence[int]) -> None:
    loop = asyncio.get_running_loop()
    is_readable = asyncio.Event()
    for descriptor in descriptors:
        loop.add_reader(descriptor, is_readable.set)
    try:
        await is_readable.wait()
    finally:
        for descriptor in descriptors:
            loop.remove_reader(descriptor)


async def _wait_until_writable(descriptor: int) -> None:
    loop = asyncio.get_running_loop()
    is_writable = asyncio.Event()
    loop.add_writer(descriptor, is_writable.set)
    try:
        await is_writable.wait()
    finally:
        loop.remove_writer(descriptor)
