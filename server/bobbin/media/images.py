"""Decoding and encoding of photos. Nothing here touches the database or storage."""

from base64 import b64encode
from contextlib import suppress
from io import BytesIO
from pathlib import Path

from PIL import ExifTags, Image, ImageCms
from pillow_heif import register_heif_opener
from thumbhash import rgba_to_thumb_hash

from bobbin.media.conversion import ConvertedMedia, MediaRejectedError
from bobbin.media.object_keys import Rendition
from bobbin.models.media import MediaFailureCode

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
# ImageOps.exif_transpose also rewrites the other EXIF tags, and fails on the mistyped ones of some cameras.
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
SRGB_PROFILE = ImageCms.createProfile("sRGB")

register_heif_opener()
# `decode_image` applies MAX_PIXEL_COUNT; Pillow warns above this value and raises only above twice as much.
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


def convert_image(source_path: Path) -> ConvertedMedia:
    return ConvertedMedia(image=decode_image(source_path.read_bytes()))


def decode_image(content: bytes) -> Image.Image:
    """Return `content` as an upright, opaque sRGB image without metadata, at most as big as the large rendition."""
    try:
        image = Image.open(BytesIO(content), formats=SUPPORTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise MediaRejectedError(
                MediaFailureCode.MEDIA_TOO_LARGE, f"Image size {image.size} exceeds {MAX_PIXEL_COUNT} pixels"
            )
        return _normalize_image(image)
    except Image.DecompressionBombError as error:
        raise MediaRejectedError(MediaFailureCode.MEDIA_TOO_LARGE, str(error)) from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        # Each of Pillow's decoders reports corrupt data with a different exception class.
        raise MediaRejectedError(MediaFailureCode.UNSUPPORTED_MEDIA, str(error)) from error


def encode_rendition(image: Image.Image, rendition: Rendition) -> bytes:
    scaled_image = _scale_image_down(image, MAX_SIZE_BY_RENDITION[rendition])
    output = BytesIO()
    scaled_image.save(output, "WEBP", quality=RENDITION_QUALITY)
    return output.getvalue()


def compute_thumbhash(image: Image.Image) -> str:
    scaled_image = _scale_image_down(image, THUMBHASH_SOURCE_SIZE).convert("RGBA")
    hash_bytes = rgba_to_thumb_hash(scaled_image.width, scaled_image.height, scaled_image.tobytes())
    return b64encode(bytes(hash_bytes)).decode()


def _scale_image_down(image: Image.Image, max_size: tuple[int, int]) -> Image.Image:
    scale = min(1, max_size[0] / image.width, max_size[1] / image.height)
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return image.resize(size, Image.Resampling.LANCZOS, reducing_gap=2)


def _normalize_image(image: Image.Image) -> Image.Image:
    max_size = MAX_SIZE_BY_RENDITION[Rendition.LARGE]
    # A large JPEG is then decoded at a fraction of its size.
    image.draft(None, max_size)
    transposition = TRANSPOSITION_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))

    if image.mode == "I;16":
        # Pillow clips 16-bit grayscale to 8 bits instead of scaling it.
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode in ("1", "P"):
        # Pillow scales these modes without interpolation.
        image = image.convert("RGBA")
    image = _scale_image_down(image, max_size)
    if transposition is not None:
        image = image.transpose(transposition)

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
