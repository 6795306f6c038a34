from typing import Any

from pydantic import BaseModel
from pydantic_core import to_jsonable_python


def to_column_values(fields: BaseModel) -> dict[str, Any]:
    """Map attribute names to values; lists and nested models become camelCase JSON."""
    return {
        name: to_jsonable_python(value, by_alias=True)
        if isinstance(value, BaseModel | list | dict)
        else value
        for name, value in fields
    }
