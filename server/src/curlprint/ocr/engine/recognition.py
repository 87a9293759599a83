"""Detects and recognizes text with RapidOCR."""

from importlib.resources import files
from typing import cast

import cv2
import numpy as np
from cv2.typing import MatLike
from rapidocr import RapidOCR
from rapidocr.utils.output import RapidOCROutput

from curlprint.ocr.engine.dewarp import DewarpedPhoto, FloatArray, dewarp_photo
from curlprint.ocr.engine_output import TextBox, calculate_mean_confidence

MODEL_DIRECTORY = files("rapidocr") / "models"
ENGINE_PARAMETERS = {
    # Without `model_path`, RapidOCR downloads a model whose bundled file is missing or damaged.
    "Det.model_path": str(MODEL_DIRECTORY / "PP-OCRv6_det_small.onnx"),
    "Rec.model_path": str(MODEL_DIRECTORY / "PP-OCRv6_rec_small.onnx"),
    "Global.use_cls": False,
    "Global.log_level": "error",
    # Keep doubtful lines: they show that a list was read only in part.
    "Global.text_score": 0.0,
    "Det.box_thresh": 0.3,
    # Bound memory. Recognition still uses the photo's full resolution.
    "Det.limit_type": "max",
    "Det.limit_side_len": 960,
    "Rec.rec_batch_num": 1,
    "EngineConfig.onnxruntime.intra_op_num_threads": 1,
    "EngineConfig.onnxruntime.inter_op_num_threads": 1,
}
# The recognizer drops letters of condensed type and of text near the sides of a bottle.
HORIZONTAL_STRETCH = 1.4
MIN_UPRIGHT_CONFIDENCE = 0.9


def recognize_text_boxes(photo: MatLike) -> list[TextBox]:
    """Return the text of `photo`, a BGR image in any orientation."""
    dewarped = dewarp_photo(photo)
    if dewarped is None:
        return []
    engine = RapidOCR(params=ENGINE_PARAMETERS)
    boxes = _run_engine(engine, dewarped)
    if calculate_mean_confidence(boxes) >= MIN_UPRIGHT_CONFIDENCE:
        return boxes
    rotated_boxes = _run_engine(engine, dewarped.rotate_half_turn())
    return max(boxes, rotated_boxes, key=calculate_mean_confidence)


def _run_engine(engine: RapidOCR, photo: DewarpedPhoto) -> list[TextBox]:
    pixels = cv2.resize(
        photo.pixels, None, fx=HORIZONTAL_STRETCH, fy=1, interpolation=cv2.INTER_CUBIC
    )
    output = cast(RapidOCROutput, engine(pixels))
    if output.boxes is None or output.txts is None or output.scores is None:
        return []
    return [
        _build_text_box(text, confidence, corners / (HORIZONTAL_STRETCH, 1), photo)
        for text, confidence, corners in zip(output.txts, output.scores, output.boxes, strict=True)
    ]


def _build_text_box(
    text: str, confidence: float, corners: FloatArray, photo: DewarpedPhoto
) -> TextBox:
    top_left, _, _, bottom_left = corners
    return TextBox(
        text=text.strip(),
        confidence=float(confidence),
        left=float(corners[:, 0].min()),
        right=float(corners[:, 0].max()),
        center_y=float(corners[:, 1].mean()),
        height=float(np.linalg.norm(bottom_left - top_left)),
        frame_distance=min(photo.get_frame_distance(x, y) for x, y in corners),
    )
