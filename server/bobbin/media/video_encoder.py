from contextlib import suppress
from fractions import Fraction

import av
from av.container import OutputContainer
from av.filter import Graph
from av.video.frame import PictureType

MAX_LONG_SIDE, MAX_SHORT_SIDE = 1920, 1080
MAX_FRAME_RATE = Fraction(30)
# "zerolatency" turns off the encoder's frame queues, which take most of its memory.
ENCODER_OPTIONS = {
    "preset": "veryfast",
    "tune": "zerolatency",
    "crf": "24",
    "maxrate": "5M",
    "bufsize": "10M",
    "sc_threshold": "0",
}
ENCODER_THREAD_COUNT = 2
# The keys are counterclockwise degrees.
FILTERS_BY_ROTATION = {
    90: [("transpose", "cclock")],
    180: [("hflip", ""), ("vflip", "")],
    270: [("transpose", "clock")],
}
# This also maps HDR recordings to standard range.
BT709_SCALE_OPTIONS = "out_color_matrix=bt709:out_primaries=bt709:out_transfer=bt709:out_range=tv"
BT709_CODE = 1

# Moderation classifies the key frames, so they are evenly spaced and never added at scene changes.
KEY_FRAME_INTERVAL_SECONDS = 2


class VideoEncoder:
    """Scales, rotates and encodes frames into the video stream of `output`."""

    def __init__(self, output: OutputContainer, first_frame: av.VideoFrame, source_stream: av.VideoStream) -> None:
        frame_rate = min(source_stream.guessed_rate or MAX_FRAME_RATE, MAX_FRAME_RATE)
        display_width = first_frame.width * float(source_stream.sample_aspect_ratio or 1)
        width, height = _fit_frame_size(display_width, first_frame.height)
        rotation = first_frame.rotation % 360
        filters = [
            ("fps", str(frame_rate)),
            ("scale", f"{width}:{height}"),
            # Color conversion is the slowest step, so it is a separate one on the smaller frame.
            ("scale", BT709_SCALE_OPTIONS),
            ("format", "yuv420p"),
            *FILTERS_BY_ROTATION.get(rotation, []),
            ("setsar", "1"),
            ("buffersink", ""),
        ]
        self._graph = Graph()
        # Each filter thread has its own buffers and color tables.
        self._graph.threads = 1
        input_node = self._graph.add_buffer(template=source_stream)
        self._graph.link_nodes(input_node, *(self._graph.add(name, options) for name, options in filters)).configure()

        self._output = output
        self._stream = output.add_stream("libx264", rate=frame_rate, options=dict(ENCODER_OPTIONS))
        codec = self._stream.cctx
        codec.colorspace = codec.color_primaries = codec.color_trc = BT709_CODE
        codec.width, codec.height = (height, width) if rotation in (90, 270) else (width, height)
        codec.thread_count = ENCODER_THREAD_COUNT
        codec.gop_size = max(1, round(frame_rate * KEY_FRAME_INTERVAL_SECONDS))

    def encode_frame(self, frame: av.VideoFrame | None) -> None:
        self._graph.vpush(frame)
        # The graph raises one of these when it needs more input, or has ended.
        with suppress(av.BlockingIOError, av.EOFError):
            while True:
                filtered_frame = self._graph.vpull()
                # Otherwise the encoder copies the source's choice of key frames.
                filtered_frame.pict_type = PictureType.NONE
                self._output.mux(self._stream.encode(filtered_frame))

    def flush_frames(self) -> None:
        self.encode_frame(None)
        self._output.mux(self._stream.encode(None))


def _fit_frame_size(width: float, height: float) -> tuple[int, int]:
    """Scale down to at most 1080p, with the even sides that H.264 needs."""
    scale = min(1, MAX_LONG_SIDE / max(width, height), MAX_SHORT_SIDE / min(width, height))
    return max(2, round(width * scale / 2) * 2), max(2, round(height * scale / 2) * 2)
