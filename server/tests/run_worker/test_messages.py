import os

import pytest
from hypothesis import given
from hypothesis import strategies as st

from demitasse.run_worker.messages import MAX_MESSAGE_BYTES, encode_message, read_message


async def read_piped_message(data):
    read_descriptor, write_descriptor = os.pipe()
    os.write(write_descriptor, data)
    os.close(write_descriptor)
    try:
        return await read_message(read_descriptor)
    finally:
        os.close(read_descriptor)


@given(st.lists(st.binary(max_size=50), max_size=10))
async def test_message_round_trips(fields):
    assert await read_piped_message(encode_message(fields)) == fields


async def test_incomplete_message_is_an_error():
    with pytest.raises(EOFError):
        await read_piped_message(encode_message([b"field"])[:-1])


async def test_oversized_message_is_rejected_before_it_is_read():
    with pytest.raises(ValueError, match="the limit is"):
        await read_piped_message((MAX_MESSAGE_BYTES + 1).to_bytes(4))
