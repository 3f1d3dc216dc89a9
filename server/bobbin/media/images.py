"""Decoding and encoding of photos. Nothing here touches the database or storage."""

from base64 import b64encode
from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener
from thumbhash import rgba_to_thumb_hash

from bobbin.media.object_keys import Rendition

MAX_PIXEL_COUNT = 110_000_000
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "HEIF", "AVIF")
RENDITION_CONTENT_TYPE = "image/webp"
RENDITION_QUALITY = 82
MAX_SIZE_BY_RENDITION = {
    Rendition.SMALL: (480, 480),
    Rendition.MEDIUM: (1200, 1500),
    Rendition.LARGE: (1920, 1920),
}
THUMBHASH_SOURCE_SIZE = (32, 32)
SRGB_PROFILE = ImageCms.createProfile("sRGB")

register_heif_opener()
# `decode_image` applies MAX_PIXEL_COUNT; Pillow warns above this value and raises only above twice as much.
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


class UnsupportedImageError(Exception):
    pass


class ImageTooLargeError(Exception):
    pass


def decode_image(content: bytes) -> Image.Image:
    """Return `content` as an upright, opaque sRGB image without metadata, at most as big as the large rendition."""
    try:
        image = Image.open(BytesIO(content), formats=SUPPORTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError(f"Image size {image.size} exceeds {MAX_PIXEL_COUNT} pixels")
        return _normalize_image(image)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(str(error)) from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        # Each of Pillow's decoders reports corrupt data with a different exception class.
        raise UnsupportedImageError(str(error)) from error


def encode_rendition(image: Image.Image, rendition: Rendition) -> bytes:
    scaled_image = image.copy()
    scaled_image.thumbnail(MAX_SIZE_BY_RENDITION[rendition], Image.Resampling.LANCZOS)
    output = BytesIO()
    scaled_image.save(output, "WEBP", quality=RENDITION_QUALITY)
    return output.getvalue()


def compute_thumbhash(image: Image.Image) -> str:
    scaled_image = image.convert("RGBA")
    scaled_image.thumbnail(THUMBHASH_SOURCE_SIZE)
    hash_bytes = rgba_to_thumb_hash(scaled_image.width, scaled_image.height, scaled_image.tobytes())
    return b64encode(bytes(hash_bytes)).decode()


def _normalize_image(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow clips 16-bit grayscale to 8 bits instead of scaling it.
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode in ("1", "P"):
        # Pillow scales these modes without interpolation.
        image = image.convert("RGBA")
    image.thumbnail(MAX_SIZE_BY_RENDITION[Rendition.LARGE], Image.Resampling.LANCZOS)
    image = ImageOps.exif_transpose(image)

    # Only pixels are pasted, so the result has no EXIF, XMP or ICC data.
    result = Image.new("RGB", image.size, "white")
    alpha_mask = image.convert("RGBA") if image.has_transparency_data else None
    result.paste(_convert_to_srgb(image), mask=alpha_mask)
    return result


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    if icc_profile := image.info.get("icc_profile"):
        # Photo viewers ignore a damaged or mismatched profile too.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(BytesIO(icc_profile), SRGB_PROFILE, image.mode, "RGB")
            return transform.apply(image)
    return image.convert("RGB")
