"""The wire format of Messages.java: a total length, then length-prefixed fields."""

from collections.abc import Iterable, Mapping

from demitasse.run_worker.pipes import read_exact_bytes

LENGTH_BYTES = 4
MAX_MESSAGE_BYTES = 32 * 1024 * 1024


def encode_message(fields: Iterable[bytes]) -> bytes:
    return _prefix_length(b"".join(map(_prefix_length, fields)))


def flatten_files(files: Mapping[str, bytes]) -> list[bytes]:
    return [field for path, content in files.items() for field in (path.encode(), content)]


async def read_message(descriptor: int) -> list[bytes]:
    size_bytes = int.from_bytes(await read_exact_bytes(descriptor, LENGTH_BYTES))
    if size_bytes > MAX_MESSAGE_BYTES:
        raise ValueError(f"message is {size_bytes} bytes; the limit is {MAX_MESSAGE_BYTES}")
    body = await read_exact_bytes(descriptor, size_bytes)
    fields = []
    offset = 0
    while offset < len(body):
        start = offset + LENGTH_BYTES
        offset = start + int.from_bytes(body[offset:start])
        fields.append(body[start:offset])
    return fields


def _prefix_length(data: bytes) -> bytes:
    return len(data).to_bytes(LENGTH_BYTES) + data
