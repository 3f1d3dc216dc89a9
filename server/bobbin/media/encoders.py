import struct
from contextlib import suppress
from fractions import Fraction
from typing import Any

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
        orientation_filters = _list_orientation_filters(first_frame)
        filters = [
            ("fps", str(frame_rate)),
            ("scale", f"{width}:{height}"),
            # Color conversion is the slowest step, so it is a separate one on the smaller frame.
            ("scale", BT709_SCALE_OPTIONS),
            ("format", "yuv420p"),
            *((name, "") for name in orientation_filters),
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
        codec.width, codec.height = (height, width) if "transpose" in orientation_filters else (width, height)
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


class AudioEncoder:
    """Encodes the packets of `source_stream` into the audio stream of `output`."""

    def __init__(self, output: OutputContainer, source_stream: av.AudioStream) -> None:
        self._output = output
        self._source_stream = source_stream
        self._stream = output.add_stream("aac", rate=48_000, layout="stereo")
        self._next_sample_index = 0

    def encode_packet(self, packet: "av.Packet[Any]") -> None:
        # Players skip a damaged packet too.
        with suppress(av.InvalidDataError):
            for frame in self._source_stream.decode(packet):
                # Recorders write overlapping timestamps, which the muxer refuses.
                sample_index = max(round((frame.time or 0) * frame.sample_rate), self._next_sample_index)
                frame.pts, frame.time_base = sample_index, Fraction(1, frame.sample_rate)
                self._next_sample_index = sample_index + frame.samples
                self._output.mux(self._stream.encode(frame))

    def flush_frames(self) -> None:
        self._output.mux(self._stream.encode(None))


def _list_orientation_filters(frame: av.VideoFrame) -> list[str]:
    """Return the filters that apply the frame's display matrix, which can rotate and mirror."""
    display_matrix = frame.side_data.get("DISPLAYMATRIX")
    if display_matrix is None:
        return []
    x_from_x, y_from_x, _, x_from_y, y_from_y, *_ = struct.unpack("9i", bytes(display_matrix))
    is_needed_by_filter = {
        "transpose": abs(x_from_y) > abs(x_from_x),
        "hflip": x_from_x + x_from_y < 0,
        "vflip": y_from_x + y_from_y < 0,
    }
    return [name for name, is_needed in is_needed_by_filter.items() if is_needed]


def _fit_frame_size(width: float, height: float) -> tuple[int, int]:
    """Scale down to at most 1080p, with the even sides that H.264 needs."""
    scale = min(1, MAX_LONG_SIDE / max(width, height), MAX_SHORT_SIDE / min(width, height))
    return max(2, round(width * scale / 2) * 2), max(2, round(height * scale / 2) * 2)
