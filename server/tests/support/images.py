from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_jpeg(size=(600, 400), **options):
    return encode_image(Image.radial_gradient("L").resize(size).convert("RGB"), **options)


def decode_image(content):
    return Image.open(BytesIO(content))
