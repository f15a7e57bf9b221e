from dataclasses import dataclass
from typing import Any


@dataclass(frozen=True)
class ReceivedEvent:
    id: str
    name: str
    data: dict[str, Any]


@dataclass(frozen=True)
class Transcript:
    events: list[ReceivedEvent]

    def get_payloads(self, name: str) -> list[dict[str, Any]]:
        return [event.data for event in self.events if event.name == name]

    @property
    def stdout(self) -> str:
        return "".join(payload["text"] for payload in self.get_payloads("stdout"))

    @property
    def stderr(self) -> str:
        return "".join(payload["text"] for payload in self.get_payloads("stderr"))

    @property
    def diagnostics(self) -> list[dict[str, Any]]:
        return self.get_payloads("diagnostic")

    @property
    def done(self) -> dict[str, Any]:
        """Raises ValueError unless there is exactly one `done`."""
        (done,) = self.get_payloads("done")
        return done

    @property
    def status(self) -> str:
        return str(self.done["status"])
