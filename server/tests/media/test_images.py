from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from bobbin.media.conversion import MediaRejectedError
from bobbin.media.images import decode_image, encode_rendition
from bobbin.media.object_keys import Rendition
from tests.support.media import encode_image


def create_red_blue_swapped_profile():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"____").replace(b"bXYZ", b"rXYZ").replace(b"____", b"bXYZ")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "HEIF", "AVIF"])
def test_format_is_detected_from_the_content(image_format):
    assert decode_image(encode_image(size=(400, 300), image_format=image_format)).size == (400, 300)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_orientation_is_applied(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = decode_image(encode_image(size=(400, 300), image_format=image_format, exif=exif.tobytes()))

    assert image.size == (300, 400)


def test_color_profile_is_converted_to_srgb():
    content = encode_image(image_format="PNG", color="red", icc_profile=create_red_blue_swapped_profile())

    assert decode_image(content).getpixel((0, 0)) == (0, 0, 255)


def test_damaged_color_profile_is_ignored():
    content = encode_image(image_format="PNG", color="red", icc_profile=b"damaged")

    assert decode_image(content).getpixel((0, 0)) == (255, 0, 0)


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_pixel"),
    [
        ("PNG", "RGBA", (0, 0, 0, 0), (255, 255, 255)),
        ("PNG", "LA", (0, 0), (255, 255, 255)),
        ("PNG", "I;16", 32768, (128, 128, 128)),
        ("JPEG", "CMYK", (0, 255, 255, 0), (255, 0, 0)),
    ],
)
def test_pixel_format_is_converted_to_opaque_rgb(image_format, mode, color, expected_pixel):
    content = encode_image(image_format=image_format, mode=mode, color=color)

    assert decode_image(content).getpixel((0, 0)) == expected_pixel


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF", "AVIF"])
def test_truncated_file_is_unsupported(image_format):
    content = encode_image(image_format=image_format)

    with pytest.raises(MediaRejectedError, match="unsupported_media"):
        decode_image(content[: len(content) * 3 // 4])


def test_other_format_is_unsupported():
    with pytest.raises(MediaRejectedError, match="unsupported_media"):
        decode_image(encode_image(image_format="TIFF"))


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(11_000, 10_001), (20_000, 12_000)])
def test_image_over_the_pixel_limit_is_too_large(size):
    with pytest.raises(MediaRejectedError, match="media_too_large"):
        decode_image(encode_image(size=size, image_format="PNG", mode="1", color=0))


@pytest.mark.parametrize(
    ("rendition", "expected_size"),
    [(Rendition.SMALL, (480, 360)), (Rendition.MEDIUM, (1200, 900)), (Rendition.LARGE, (1920, 1440))],
)
def test_rendition_keeps_the_aspect_ratio(rendition, expected_size):
    image = decode_image(encode_image(size=(4000, 3000)))

    assert Image.open(BytesIO(encode_rendition(image, rendition))).size == expected_size
