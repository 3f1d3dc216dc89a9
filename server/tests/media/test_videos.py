from io import BytesIO
from unittest.mock import Mock

import av
import pytest

from bobbin.media.schemas import MAX_VIDEO_BYTES
from tests.support.clients import get_error
from tests.support.media import download_image, encode_image, request_upload_url, upload_photo
from tests.support.posts import submit_post
from tests.support.videos import create_video_post, encode_video, overlap_audio_timestamps, upload_video

PLAYLIST = b"#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nsegment.ts\n#EXT-X-ENDLIST\n"


def publish_and_download(client, content):
    return client.get(create_video_post(client, content)["media"][0]["video"]["url"]).data


def test_rotated_hevc_becomes_upright_h264(author):
    content = publish_and_download(author, encode_video(size=(1920, 1080), codec="libx265", rotation=90))

    stream = av.open(BytesIO(content)).streams.video[0]

    assert (stream.cctx.codec.name, stream.cctx.width, stream.cctx.height) == ("h264", 1080, 1920)


@pytest.mark.parametrize(
    ("rotation", "is_mirrored", "red_point"),
    [
        (0, False, (9, 9)),
        (90, False, (9, 310)),
        (180, False, (310, 230)),
        (-90, False, (230, 9)),
        (0, True, (310, 9)),
        (90, True, (230, 310)),
    ],
)
def test_poster_is_upright(author, rotation, is_mirrored, red_point):
    source = encode_video(size=(320, 240), rotation=rotation, is_mirrored=is_mirrored)
    poster = create_video_post(author, source)["media"][0]["image"]

    pixel = download_image(author, poster["largeUrl"]).getpixel(red_point)

    assert pixel == pytest.approx((255, 0, 0), abs=12)


def test_audio_becomes_aac_of_the_same_length(author):
    content = publish_and_download(author, encode_video(seconds=3, has_audio=True))

    stream = av.open(BytesIO(content)).streams.audio[0]

    assert (stream.cctx.codec.name, round(stream.duration * stream.time_base)) == ("aac", 3)


def test_overlapping_audio_timestamps_are_accepted(author):
    content = overlap_audio_timestamps(encode_video(seconds=2, has_audio=True))

    assert create_video_post(author, content)["status"] == "published"


def test_index_precedes_the_data_for_a_fast_start(author):
    content = publish_and_download(author, encode_video())

    assert content.index(b"moov") < content.index(b"mdat")


def test_served_file_has_no_location(author):
    source = encode_video(metadata={"location": "+60.3913+005.3221/"})

    assert b"+60.3913" in source
    assert b"+60.3913" not in publish_and_download(author, source)


@pytest.mark.parametrize(("seconds", "expected_failure_code"), [(180, None), (183, "video_too_long")])
def test_video_lasts_at_most_three_minutes(author, seconds, expected_failure_code):
    post = create_video_post(author, encode_video(size=(32, 32), seconds=seconds, frame_rate=1))

    assert post["media"][0]["failureCode"] == expected_failure_code


@pytest.mark.parametrize(("byte_size", "expected_status"), [(MAX_VIDEO_BYTES, 200), (MAX_VIDEO_BYTES + 1, 422)])
def test_video_has_at_most_200_megabytes(author, byte_size, expected_status):
    assert request_upload_url(author, byte_size, "video/mp4").status_code == expected_status


@pytest.mark.parametrize(
    "content", [encode_video()[:900], encode_image(), PLAYLIST], ids=["truncated", "photo", "playlist"]
)
def test_other_content_is_unsupported(author, content):
    assert create_video_post(author, content)["media"][0]["failureCode"] == "unsupported_media"


def test_one_flagged_later_frame_hides_the_post(author, image_classifier):
    image_classifier.classify_image = Mock(side_effect=[0, 0, 0.9])

    assert create_video_post(author, encode_video(seconds=5))["status"] == "hidden"


def test_video_cannot_share_a_post_with_a_photo(author):
    response = submit_post(author, media=[{"key": upload_video(author)}, {"key": upload_photo(author)}])

    assert get_error(response) == (422, "invalid_request")


def test_video_cannot_be_an_avatar(member):
    assert get_error(member.put("/me/avatar", json={"key": upload_video(member)})) == (422, "invalid_request")
