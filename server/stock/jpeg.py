from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

import simplejpeg
from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from stock.errors import InvalidPhotoError
from stock.limits import PHOTO_SIZE_PX, THUMBNAIL_SIZE_PX

JPEG_QUALITY = 85
# libjpeg's warnings for an end marker inside a scan. Its other warnings, such as those about
# padding or a malformed colour profile, also occur in complete photos.
TRUNCATION_WARNINGS = ("premature end of data segment", "found marker 0xd9 instead of RST")


@dataclass(frozen=True)
class EncodedPhoto:
    full_size: bytes
    thumbnail: bytes


def sanitize_jpeg(content: bytes) -> EncodedPhoto:
    """Re-encode `content` with its colour profile and no other metadata.

    Raises InvalidPhotoError unless it is a complete JPEG of the required size.
    """
    image = _decode_jpeg(content)
    # Malformed EXIF is no reason to refuse a photo, and Pillow raises many types for it.
    with suppress(Exception):
        ImageOps.exif_transpose(image, in_place=True)
    icc_profile = image.info.get("icc_profile")
    # Pillow's encoder copies the comment from `info`.
    image.info.clear()
    return EncodedPhoto(
        full_size=_encode_jpeg(image, icc_profile),
        thumbnail=_encode_jpeg(image.reduce(PHOTO_SIZE_PX // THUMBNAIL_SIZE_PX), icc_profile),
    )


def _decode_jpeg(content: bytes) -> Image.Image:
    try:
        image = JpegImageFile(BytesIO(content))
        # The header is checked first, so a decompression bomb is never decoded.
        if image.size != (PHOTO_SIZE_PX, PHOTO_SIZE_PX):
            raise InvalidPhotoError(
                f"The JPEG must be {PHOTO_SIZE_PX} x {PHOTO_SIZE_PX} pixels, "
                f"got {image.width} x {image.height}."
            )
        # verify() accepts a truncated file; load() does not.
        image.load()
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidPhotoError from error
    if _has_premature_end_marker(content):
        raise InvalidPhotoError
    return image


def _has_premature_end_marker(content: bytes) -> bool:
    """Pillow discards libjpeg's warnings, and fills the missing part of a scan with grey."""
    try:
        # The smallest output is the cheapest way to read every scan.
        simplejpeg.decode_jpeg(content, colorspace="GRAY", min_width=1, min_height=1, strict=True)
    except ValueError as error:
        return any(warning in str(error) for warning in TRUNCATION_WARNINGS)
    return False


def _encode_jpeg(image: Image.Image, icc_profile: bytes | None) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return output.getvalue()
