from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """Base of every request, response and event: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
    )


class ErrorResponse(Schema):
    code: str
    message: str


def limit_size(max_bytes: int) -> AfterValidator:
    def validate_size(text: str) -> str:
        size_bytes = len(text.encode())
        if size_bytes > max_bytes:
            raise ValueError(f"is {size_bytes} bytes; the limit is {max_bytes}")
        return text

    return AfterValidator(validate_size)
