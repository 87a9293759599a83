"""Reads a JPEG from stdin and writes a `RecognizedPhoto` to stdout as JSON."""

import sys

import cv2
import numpy as np

from curlprint.ocr.engine.recognition import recognize_text_boxes
from curlprint.ocr.engine.sharpness import measure_sharpness
from curlprint.ocr.engine_output import RecognizedPhoto


def main() -> None:
    cv2.setNumThreads(1)
    photo = cv2.imdecode(np.frombuffer(sys.stdin.buffer.read(), np.uint8), cv2.IMREAD_COLOR)
    if photo is None:
        sys.exit("stdin is not a decodable image")
    output = RecognizedPhoto(boxes=recognize_text_boxes(photo), sharpness=measure_sharpness(photo))
    sys.stdout.buffer.write(output.model_dump_json().encode())


if __name__ == "__main__":
    main()
