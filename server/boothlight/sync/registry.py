from typing import Any

from boothlight.core.discovery import import_domain_modules
from boothlight.core.sync_entity import SyncEntity

ENTITIES_BY_NAME: dict[str, SyncEntity[Any]] = {
    entity.name: entity
    for module in import_domain_modules("entities")
    for entity in module.ENTITIES
}
