from io import BytesIO

import av
import numpy as np
from PIL import Image

from tests.support.media import upload_file
from tests.support.posts import submit_post

AUDIO_SAMPLE_RATE = 44_100


def encode_video(size=(320, 240), seconds=1, frame_rate=5, codec="libx264", rotation=0, has_audio=False, metadata=None):
    """Return a QuickTime file whose frames are red on the left and blue on the right."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1]))
    output = BytesIO()
    with av.open(output, "w", format="mov") as container:
        container.metadata.update(metadata or {})
        video = container.add_stream(codec, rate=frame_rate, options={"preset": "ultrafast"})
        video.cctx.width, video.cctx.height = size
        video.set_display_rotation(rotation)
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
