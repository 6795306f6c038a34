from boothlight.captures.models import Capture
from boothlight.core.sync_entity import SyncEntity
from boothlight.portfolios.models import Inquiry, Portfolio
from boothlight.portfolios.schemas import (
    InquiryPublic,
    InquiryUpdate,
    PortfolioPublic,
    PortfolioUpdate,
)


class PortfolioEntity(SyncEntity[Portfolio]):
    name = "portfolio"
    model = Portfolio
    public_schema = PortfolioPublic
    write_schema = PortfolioUpdate
    references = {"featured_capture_ids": Capture}
    deleting_roles = frozenset()
    is_creatable = False


class InquiryEntity(SyncEntity[Inquiry]):
    name = "inquiry"
    model = Inquiry
    public_schema = InquiryPublic
    write_schema = InquiryUpdate
    is_creatable = False


ENTITIES = [PortfolioEntity(), InquiryEntity()]
