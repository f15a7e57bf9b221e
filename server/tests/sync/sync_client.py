"""Calls the sync endpoints with one key."""

import secrets
from base64 import b64encode


def create_record(record_id, ciphertext=b"ciphertext"):
    return {
        "id": record_id,
        "updatedAt": "2026-01-01T00:00:00Z",
        "ciphertext": b64encode(ciphertext).decode(),
    }


def get_record_ids(records):
    return [record["id"] for record in records]


class SyncClient:
    def __init__(self, client):
        self.client = client
        self.key = secrets.token_hex(32)

    async def read_changes(self, **query):
        response = await self.client.get(f"/sync/{self.key}", params=query)
        return response.raise_for_status().json()

    async def write_project(
        self, project_id, files=(), *, epoch=None, base_revision=0, deleted_ids=()
    ):
        body = {
            "epoch": epoch,
            "baseRevision": base_revision,
            "project": create_record(project_id),
            "files": list(files),
            "deletedFileIds": list(deleted_ids),
        }
        return await self.client.put(f"/sync/{self.key}/files", json=body)

    async def replace_project(self, receipt, files=(), deleted_ids=()):
        return await self.write_project(
            "lab",
            files,
            epoch=receipt["epoch"],
            base_revision=receipt["revision"],
            deleted_ids=deleted_ids,
        )
