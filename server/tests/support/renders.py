from uuid import UUID

import numpy as np
from PIL import Image

from boothlight.captures.models import Capture
from boothlight.core.database import open_transaction
from boothlight.videos.built_ins import get_soundtrack_path
from tests.support.clips import (
    decode_samples,
    encode_numbered_clip,
)
from tests.support.images import encode_image

LAYER_IMAGE = encode_image(Image.new("RGBA", (160, 64)), "PNG")


def create_composition(owner, is_uploaded=True):
    asset = owner.create_record("asset", kind="composition")
    if is_uploaded:
        owner.upload_file("assets", asset, LAYER_IMAGE)
    return {
        "inputHash": "hash",
        "width": 160,
        "height": 64,
        "backgroundAssetId": asset["id"],
        "overlayAssetId": asset["id"],
        "slots": [{"x": 0, "y": 8, "w": 160, "h": 48}],
    }


def upload_clip(owner, mode="video", content=None, composition=None, settings=(), **fields):
    composition = composition or create_composition(owner)
    event = owner.create_event(
        singlePhotoComposition=composition,
        videoComposition=composition,
        videoSettings=dict(settings),
    )
    capture = owner.create_capture(event, mode=mode, **fields)
    response = owner.upload_file("captures", capture, content or encode_numbered_clip(2))
    assert response.status_code == 200, response.text
    return capture


def load_capture(capture):
    with open_transaction() as session:
        return session.get_one(Capture, UUID(capture["id"]))


def download_media(client, capture):
    return client.get(f"/c/{capture['guestToken']}/media").content


def get_page_text(client, capture):
    return client.get(f"/c/{capture['guestToken']}").text


def correlate_with_soundtrack(content, soundtrack_id):
    soundtrack = decode_samples(get_soundtrack_path(soundtrack_id).read_bytes())
    return np.corrcoef(decode_samples(content)[:40000], soundtrack[:40000])[0, 1]
