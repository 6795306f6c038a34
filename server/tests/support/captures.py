import re

from tests.support.images import build_jpeg


def upload_capture(owner, event, content=None, **payload):
    capture = owner.create_capture(event, **payload)
    owner.upload_file("captures", capture, content or build_jpeg((60, 40))).raise_for_status()
    return capture


def list_tile_ids(response):
    return re.findall(r'data-url="[^"]*/captures/([^"]+)"', response.text)
