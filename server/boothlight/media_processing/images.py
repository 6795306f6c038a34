from pathlib import Path

from PIL import ExifTags, Image, ImageOps, ImageSequence

from boothlight.media_processing.media_info import MediaError, MediaInfo

IMAGE_FORMATS = ("JPEG", "PNG", "GIF", "WEBP")
MAX_IMAGE_MEGABYTES = 40
MAX_PIXEL_COUNT = 100_000_000
PIXEL_LIMIT_MESSAGE = "file exceeds the limit of 100 megapixels."
THUMBNAIL_EDGE = 720

Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


def verify_image(path: Path) -> MediaInfo:
    """Decode every frame, which is the only way to detect truncation."""
    with Image.open(path, formats=IMAGE_FORMATS) as image:
        width, height = image.size
        if width * height * getattr(image, "n_frames", 1) > MAX_PIXEL_COUNT:
            raise MediaError(PIXEL_LIMIT_MESSAGE)
        if image.getexif().get(ExifTags.Base.Orientation) in (5, 6, 7, 8):
            width, height = height, width
        # An MPO file is a JPEG with an appended depth or gain map.
        if image.format in ("JPEG", "MPO"):
            image.draft("L", (1, 1))
            image.load()
            return MediaInfo("image/jpeg", width, height)
        for frame in ImageSequence.Iterator(image):
            frame.load()
        return MediaInfo(Image.MIME[str(image.format)], width, height)


def remove_location(path: Path) -> None:
    """Rewrite the image only if it has GPS tags or XMP, which can repeat them."""
    with Image.open(path) as image:
        exif = image.getexif()
        if ExifTags.IFD.GPSInfo not in exif and "xmp" not in image.info:
            return
        image.load()
        clean_exif = Image.Exif()
        clean_exif[ExifTags.Base.Orientation] = exif.get(ExifTags.Base.Orientation, 1)
        image.save(
            path,
            image.format,
            exif=clean_exif,
            xmp=b"",
            icc_profile=image.info.get("icc_profile"),
            quality="keep" if image.format == "JPEG" else 95,
        )


def prepare_image(path: Path) -> MediaInfo:
    try:
        info = verify_image(path)
    except Image.DecompressionBombError as error:
        raise MediaError(PIXEL_LIMIT_MESSAGE) from error
    except (OSError, SyntaxError, ValueError, IndexError) as error:
        raise MediaError("file is not a complete JPEG, PNG, GIF or WebP image.") from error
    remove_location(path)
    return info


def write_thumbnail(source_path: Path, output_path: Path) -> None:
    with Image.open(source_path) as image:
        scale = THUMBNAIL_EDGE / max(image.size)
        # draft() lets the JPEG decoder skip detail, and must precede any call that loads pixels.
        image.draft("RGB", (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
        thumbnail = image.convert("RGB")
        thumbnail.thumbnail((THUMBNAIL_EDGE, THUMBNAIL_EDGE))
        ImageOps.exif_transpose(thumbnail).save(output_path, "JPEG", quality=82)
