from typing import Any

from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.designs.models import Design

TERRACOTTA = "#A4502B"
CREAM = "#F6E9DA"


def build_layer(layer_type: str, box: tuple[int, int, int, int], **fields: Any) -> dict[str, Any]:
    return {"type": layer_type, **dict(zip("xywh", box, strict=True)), **fields}


ARCH_STYLE = {"shape": "arch", "borderWidth": 8, "borderColor": CREAM}
CAPITALS_STYLE = {"font": "jakarta", "color": CREAM, "letterSpacing": 0.25, "isUppercase": True}
LAYERS = [
    build_layer("background", (0, 0, 1800, 1200), color=TERRACOTTA),
    *(
        build_layer("photo", (90 + 555 * index, 90, 510, 700), slotIndex=index, **ARCH_STYLE)
        for index in range(3)
    ),
    build_layer(
        "text",
        (200, 830, 1400, 180),
        text="{eventTitle}",
        font="playfair",
        fontSize=130,
        color=CREAM,
    ),
    build_layer(
        "text",
        (200, 1030, 1400, 60),
        text="{eventDate} · Golden Hour Booths",
        fontSize=32,
        **CAPITALS_STYLE,
    ),
]


def seed_records(session: Session, account: Account) -> None:
    session.add(
        Design(
            account_id=account.id,
            name="Golden Hour signature",
            size="4x6",
            orientation="landscape",
            accent_color=TERRACOTTA,
            layers=[{**layer, "id": f"layer-{index}"} for index, layer in enumerate(LAYERS)],
            photo_slots=3,
        )
    )
