import codecs

from demitasse.runs.schemas import OutputPayload
from demitasse.runs.store import Event

MAX_OUTPUT_BYTES = 1024 * 1024


class OutputDecoder:
    """Decodes a program's output into events. Both streams count against one limit."""

    def __init__(self, max_bytes: int = MAX_OUTPUT_BYTES) -> None:
        self.is_truncated = False
        self._remaining_bytes = max_bytes
        create_decoder = codecs.getincrementaldecoder("utf-8")
        self._decoders = {name: create_decoder(errors="replace") for name in ("stdout", "stderr")}

    def decode_chunk(self, stream_name: str, chunk: bytes) -> list[Event]:
        """An empty chunk marks the end of its stream."""
        if self.is_truncated:
            return []
        kept_bytes = chunk[: self._remaining_bytes]
        self._remaining_bytes -= len(kept_bytes)
        self.is_truncated = len(kept_bytes) < len(chunk)
        text = self._decoders[stream_name].decode(kept_bytes, final=not chunk)
        return [(stream_name, OutputPayload(text=text))] if text else []
