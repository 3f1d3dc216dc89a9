from functools import cached_property
from pathlib import Path
from typing import TYPE_CHECKING, Protocol

if TYPE_CHECKING:
    from onnxruntime import InferenceSession
    from PIL import Image


class ImageClassifier(Protocol):
    def classify_image(self, image: "Image.Image") -> float:
        """Return the probability, from 0 to 1, that the RGB `image` is sexually explicit."""


class OnnxImageClassifier:
    """Runs Yahoo's open_nsfw, or any ONNX model with the same input and output.

    The model and its libraries are loaded on first use, so that only media workers hold them in memory.
    """

    SCALED_SIZE = (256, 256)
    CENTER_CROP_BOX = (16, 16, 240, 240)
    TRAINING_MEAN_BGR = (104, 117, 123)

    def __init__(self, model_path: Path) -> None:
        self._model_path = model_path

    @cached_property
    def _session(self) -> "InferenceSession":
        import onnxruntime

        options = onnxruntime.SessionOptions()
        # Workers already run one task per core, and idle inference threads spin.
        options.intra_op_num_threads = 1
        # The arena would keep the peak memory of every inference.
        options.enable_cpu_mem_arena = False
        return onnxruntime.InferenceSession(self._model_path, options, providers=["CPUExecutionProvider"])

    def classify_image(self, image: "Image.Image") -> float:
        import numpy as np
        from PIL import Image

        cropped_image = image.resize(self.SCALED_SIZE, Image.Resampling.BILINEAR).crop(self.CENTER_CROP_BOX)
        bgr_pixels = np.asarray(cropped_image, dtype=np.float32)[:, :, ::-1] - np.array(
            self.TRAINING_MEAN_BGR, np.float32
        )
        input_name = self._session.get_inputs()[0].name
        [[[_safe_probability, explicit_probability]]] = self._session.run(None, {input_name: bgr_pixels[np.newaxis]})
        return float(explicit_probability)
