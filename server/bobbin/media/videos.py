"""Transcoding to upright H.264/AAC MP4 without metadata. Frames are streamed, so memory does not grow with length."""

import errno
from pathlib import Path

import av
from av.container import InputContainer

from bobbin.media.conversion import ConvertedMedia, MediaRejectedError
from bobbin.media.encoders import AudioEncoder, VideoEncoder
from bobbin.models.media import MediaFailureCode

# Playlist formats could make FFmpeg open other files and URLs.
INPUT_OPTIONS = {"format_whitelist": "mov,matroska"}
MAX_SOURCE_PIXEL_COUNT = 4096 * 2304
# Recorders stop slightly after their limit.
DURATION_TOLERANCE_SECONDS = 1

SAMPLE_SIDE = 256
# After one of these the task runs again; any other error is a property of the file.
TEMPORARY_ERROR_NUMBERS = {errno.EIO, errno.ENOMEM, errno.ENOSPC}


def convert_video(source_path: Path, max_seconds: int) -> ConvertedMedia:
    """Write the converted video beside `source_path`."""
    output_path = source_path.with_name("converted.mp4")
    try:
        _transcode_video(source_path, output_path, max_seconds)
        return _sample_video(output_path)
    except (av.FFmpegError, ValueError) as error:
        if isinstance(error, av.FFmpegError) and error.errno in TEMPORARY_ERROR_NUMBERS:
            raise
        raise MediaRejectedError(MediaFailureCode.UNSUPPORTED_MEDIA, str(error)) from error


def _open_video(path: Path) -> InputContainer:
    return av.open(path, container_options=INPUT_OPTIONS)


def _read_first_frame(source: InputContainer) -> av.VideoFrame:
    if not source.streams.video or source.streams.video[0].cctx is None:
        raise ValueError("The file has no video stream with a known codec")
    stream = source.streams.video[0]
    if stream.cctx.width * stream.cctx.height > MAX_SOURCE_PIXEL_COUNT:
        raise MediaRejectedError(
            MediaFailureCode.MEDIA_TOO_LARGE, f"Frames have {stream.cctx.width}x{stream.cctx.height} pixels"
        )
    for frame in source.decode(stream):
        return frame
    raise ValueError("The video stream has no frame")


def _check_duration(seconds: float, max_seconds: int) -> None:
    if seconds > max_seconds + DURATION_TOLERANCE_SECONDS:
        raise MediaRejectedError(MediaFailureCode.VIDEO_TOO_LONG, f"Duration exceeds {max_seconds} seconds")


def _transcode_video(source_path: Path, output_path: Path, max_seconds: int) -> None:
    with av.open(output_path, "w", container_options={"movflags": "+faststart"}) as output:
        # Only a decoded frame has the rotation, so the file is opened once for that and once to transcode.
        with _open_video(source_path) as source:
            _check_duration((source.duration or 0) / av.time_base, max_seconds)
            video_encoder = VideoEncoder(output, _read_first_frame(source), source.streams.video[0])

        with _open_video(source_path) as source:
            audio_streams = [stream for stream in source.streams.audio if stream.cctx][:1]
            audio_encoder = AudioEncoder(output, audio_streams[0]) if audio_streams else None
            for packet in source.demux(source.streams.video[0], *audio_streams):
                # The duration in the header can be absent or false.
                _check_duration(float((packet.pts or 0) * (packet.time_base or 0)), max_seconds)
                if audio_encoder and packet.stream in audio_streams:
                    audio_encoder.encode_packet(packet)
                else:
                    for frame in source.streams.video[0].decode(packet):
                        video_encoder.encode_frame(frame)

        video_encoder.flush_frames()
        if audio_encoder:
            audio_encoder.flush_frames()


def _sample_video(video_path: Path) -> ConvertedMedia:
    """Read the poster, and the key frames for moderation, from the file that members will see."""
    with _open_video(video_path) as video:
        poster = _read_first_frame(video).to_image()
        video.streams.video[0].cctx.skip_frame = "NONKEY"
        return ConvertedMedia(
            image=poster,
            sampled_frames=[frame.to_image(width=SAMPLE_SIDE, height=SAMPLE_SIDE) for frame in video.decode(video=0)],
            video_path=video_path,
            duration_seconds=max(1, round((video.duration or 0) / av.time_base)),
        )
