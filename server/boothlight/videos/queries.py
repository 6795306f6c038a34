from uuid import UUID

from sqlalchemy.orm import Session

from boothlight.core.sync_entity import RowT
from boothlight.events.video_settings import CatalogId
from boothlight.videos.built_ins import BUILT_IN_TEMPLATES
from boothlight.videos.models import VideoTemplate
from boothlight.videos.schemas import VideoTemplateUpdate


def find_own_row(
    session: Session, model: type[RowT], account_id: UUID, row_id: CatalogId | None
) -> RowT | None:
    """Return None for a built-in id, and for a row that is deleted or in another account."""
    if row_id is None or str(row_id).startswith("builtin:"):
        return None
    return session.scalar(model.select_active(account_id).where(model.id == UUID(str(row_id))))


def find_template(
    session: Session, account_id: UUID, template_id: CatalogId | None
) -> VideoTemplateUpdate | None:
    if row := find_own_row(session, VideoTemplate, account_id, template_id):
        return VideoTemplateUpdate.model_validate(row)
    return BUILT_IN_TEMPLATES.get(str(template_id))
