"""The result of converting an upload, which photos and videos share."""

from dataclasses import dataclass, field
from pathlib import Path

from PIL import Image

from bobbin.models.media import MediaFailureCode


@dataclass(kw_only=True)
class ConvertedMedia:
    # The photo, or the poster of a video.
    image: Image.Image
    sampled_frames: list[Image.Image] = field(default_factory=list)
    video_path: Path | None = None
    duration_seconds: int | None = None


class MediaRejectedError(Exception):
    """The upload can never be processed, so a retry is pointless."""

    def __init__(self, code: MediaFailureCode, message: str) -> None:
        super().__init__(f"{code}: {message}")
        self.code = code
