"""Checks that every id in a pushed record belongs to the caller's account."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel

from boothlight.assets.models import Asset
from boothlight.core.change_tracking import SyncedRow
from boothlight.core.errors import InvalidInputError, MissingParentError
from boothlight.core.sync_entity import SyncEntity, WriteContext

BUILT_IN_PREFIX = "builtin:"


def find_nested_asset_ids(value: Any) -> Iterator[Any]:
    """Yield the value of each key of a JSON document that ends in assetId or assetIds."""
    if isinstance(value, list):
        for item in value:
            yield from find_nested_asset_ids(item)
    elif isinstance(value, dict):
        for key, item in value.items():
            if key.lower().endswith(("assetid", "assetids")):
                yield item
            else:
                yield from find_nested_asset_ids(item)


def check_ids(context: WriteContext, model: type[SyncedRow], field_name: str, value: Any) -> None:
    """`value` is None, an id, or a list of ids."""
    for item in value if isinstance(value, list) else [value]:
        if item is None or str(item).startswith(BUILT_IN_PREFIX):
            continue
        try:
            row_id = UUID(str(item))
        except ValueError as error:
            raise InvalidInputError(f"{to_camel(field_name)} has a malformed id.") from error
        row = context.session.get(model, row_id)
        if row is None or row.account_id != context.caller.account_id:
            raise MissingParentError(f"{to_camel(field_name)}={row_id} does not exist.")
        # The identity map is weak; this reference saves a query for each later operation.
        context.session.info.setdefault("referenced_rows", set()).add(row)


def check_references(
    context: WriteContext, entity: SyncEntity[Any], values: dict[str, Any]
) -> None:
    for field_name, model in {**entity.parents, **entity.references}.items():
        check_ids(context, model, field_name, values.get(field_name))
    for field_name, value in values.items():
        for asset_ids in find_nested_asset_ids(value):
            check_ids(context, Asset, field_name, asset_ids)
