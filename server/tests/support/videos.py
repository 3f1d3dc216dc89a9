from io import BytesIO

import av
import numpy as np
from PIL import Image

from tests.support.media import upload_file
from tests.support.posts import submit_post

AUDIO_SAMPLE_RATE = 44_100


def encode_video(
    size=(320, 240),
    seconds=1,
    frame_rate=5,
    codec="libx264",
    rotation=0,
    is_mirrored=False,
    has_audio=False,
    metadata=None,
):
    """Return a QuickTime file whose frames are blue with a red top left quarter."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1] // 2))
    output = BytesIO()
    with av.open(output, "w", format="mov") as container:
        container.metadata.update(metadata or {})
        video = container.add_stream(codec, rate=frame_rate, options={"preset": "ultrafast"})
        video.cctx.width, video.cctx.height = size
        video.set_display_rotation(rotation, hflip=is_mirrored)
        if has_audio:
            write_silence(container, seconds)
        for _ in range(seconds * frame_rate):
            container.mux(video.encode(av.VideoFrame.from_image(image)))
        container.mux(video.encode())
    return output.getvalue()


def write_silence(container, seconds):
    audio = container.add_stream("pcm_s16le", rate=AUDIO_SAMPLE_RATE, layout="mono")
    frame = av.AudioFrame.from_ndarray(np.zeros((1, AUDIO_SAMPLE_RATE * seconds), np.int16), layout="mono")
    frame.sample_rate = AUDIO_SAMPLE_RATE
    container.mux(audio.encode(frame))


def upload_video(client, content=None):
    return upload_file(client, content or encode_video(), "video/quicktime")


def create_video_post(client, content=None):
    post_id = submit_post(client, media=[{"key": upload_video(client, content)}]).json["id"]
    return client.get(f"/posts/{post_id}").json


def overlap_audio_timestamps(content):
    """Remux `content` to Matroska, with one audio packet that starts at the time of the previous one."""
    output = BytesIO()
    with av.open(BytesIO(content)) as source, av.open(output, "w", format="matroska") as container:
        streams = [container.add_stream_from_template(stream) for stream in source.streams]
        packets = [packet for packet in source.demux() if packet.size]
        audio_packets = [packet for packet in packets if packet.stream.type == "audio"]
        for packet in audio_packets[20:]:
            packet.pts = packet.dts = packet.pts - audio_packets[19].duration
        for packet in packets:
            packet.stream = streams[packet.stream.index]
            container.mux(packet)
    return output.getvalue()
