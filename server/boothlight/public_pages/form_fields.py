"""Validates an HTML form, so that its page can show each error beside its field."""

from collections.abc import Mapping
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from boothlight.core.schemas import CamelModel

SchemaT = TypeVar("SchemaT", bound=CamelModel)


class SubmittedForm:
    def __init__(self, values: Mapping[str, str] | None = None) -> None:
        self.values = values or {}
        self.invalid_names: set[str] = set()

    def parse_values(self, schema: type[SchemaT]) -> SchemaT | None:
        """Return None, and fill `invalid_names`, if `schema` refuses the values."""
        try:
            return schema.model_validate(self.values)
        except ValidationError as error:
            self.invalid_names = {to_snake(str(item["loc"][0])) for item in error.errors()}
            return None


async def read_form(request: Request) -> SubmittedForm:
    """Omit blank fields, and the NUL characters that PostgreSQL cannot store."""
    async with request.form(max_files=0, max_fields=20) as form:
        values = {
            name: str(value).replace("\0", "").replace("\r\n", "\n") for name, value in form.items()
        }
    return SubmittedForm({name: value for name, value in values.items() if value.strip()})


PostedForm = Annotated[SubmittedForm, Depends(read_form)]
