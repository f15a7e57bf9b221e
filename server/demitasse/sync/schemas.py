from datetime import MAXYEAR, MINYEAR, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Base64Bytes, Field, field_validator, model_validator

from demitasse.schemas import Schema

# Merging two projects can exceed the 300 files that one device allows.
MAX_FILE_COUNT = 1000
MAX_REVISION = 2**53

RecordId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class SyncRecordWrite(Schema):
    id: RecordId
    updated_at: AwareDatetime
    ciphertext: Base64Bytes

    @field_validator("updated_at")
    @classmethod
    def validate_year(cls, updated_at: datetime) -> datetime:
        # In these years the conversion to UTC can overflow.
        if updated_at.year in (MINYEAR, MAXYEAR):
            raise ValueError(f"the year {updated_at.year} is out of range")
        return updated_at


class SyncWrite(Schema):
    """One project's changes, which are stored together or not at all."""

    epoch: UUID | None = Field(description="From the last response; null if no copy existed.")
    base_revision: int = Field(
        ge=0, le=MAX_REVISION, description="The project revision being replaced; 0 if new."
    )
    project: SyncRecordWrite
    files: list[SyncRecordWrite] = Field(max_length=MAX_FILE_COUNT)
    deleted_file_ids: list[RecordId] = Field(max_length=MAX_FILE_COUNT)

    @model_validator(mode="after")
    def validate_distinct_ids(self) -> Self:
        ids = [self.project.id, *(file.id for file in self.files), *self.deleted_file_ids]
        if len(set(ids)) != len(ids):
            raise ValueError("the ids in project, files and deletedFileIds must be distinct")
        return self


class SyncReceipt(Schema):
    epoch: UUID
    previous_revision: int = Field(description="The key's revision before this write.")
    revision: int = Field(description="The new revision of both the project and the key.")


class SyncRecordChange(Schema):
    id: str
    revision: int
    updated_at: datetime
    ciphertext: str = Field(description="Base64.")


class SyncChanges(Schema):
    epoch: UUID | None = Field(description="Null if the server holds no copy for this key.")
    revision: int = Field(description="The `since` of the next request.")
    has_more: bool
    projects: list[SyncRecordChange]
    files: list[SyncRecordChange]
