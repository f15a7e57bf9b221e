from hypothesis import given
from hypothesis import strategies as st

from demitasse.run_worker.output import OutputDecoder


def decode_chunked_data(decoder, data, chunk_size):
    chunks = [data[start : start + chunk_size] for start in range(0, len(data), chunk_size)]
    events = [event for chunk in [*chunks, b""] for event in decoder.decode_chunk("stdout", chunk)]
    return "".join(payload.text for _, payload in events)


@given(st.binary(), st.integers(1, 5))
def test_chunk_boundaries_do_not_change_the_text(data, chunk_size):
    assert decode_chunked_data(OutputDecoder(), data, chunk_size) == data.decode(errors="replace")


@given(st.text(), st.integers(1, 5), st.integers(0, 20))
def test_limit_keeps_the_whole_characters_that_fit(text, chunk_size, max_bytes):
    data = text.encode()
    decoder = OutputDecoder(max_bytes)

    decoded_text = decode_chunked_data(decoder, data, chunk_size)

    assert decoded_text == data[:max_bytes].decode(errors="ignore")
    assert decoder.is_truncated == (len(data) > max_bytes)


def test_both_streams_count_against_one_limit():
    decoder = OutputDecoder(max_bytes=4)
    decoder.decode_chunk("stdout", b"abc")

    ((_, payload),) = decoder.decode_chunk("stderr", b"def")

    assert payload.text == "d"
