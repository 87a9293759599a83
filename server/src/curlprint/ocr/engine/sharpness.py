"""Measures focus independently of a photo's contrast and of how much text it holds."""

import cv2
import numpy as np
from cv2.typing import MatLike

FINE_SIGMA = 1.5
COARSE_SIGMA = 4
EDGE_PERCENTILE = 99.9
MIN_EDGE_STRENGTH = 1e-3


def measure_sharpness(photo: MatLike) -> float:
    """Return the factor by which smoothing weakens the strongest edges of `photo`."""
    gray = cv2.cvtColor(photo, cv2.COLOR_BGR2GRAY).astype(np.float32)
    return _measure_edge_strength(gray, FINE_SIGMA) / _measure_edge_strength(gray, COARSE_SIGMA)


def _measure_edge_strength(gray: MatLike, sigma: float) -> float:
    smoothed = cv2.GaussianBlur(gray, (0, 0), sigma)
    gradient_x = cv2.Sobel(smoothed, cv2.CV_32F, dx=1, dy=0)
    gradient_y = cv2.Sobel(smoothed, cv2.CV_32F, dx=0, dy=1)
    strength = np.percentile(np.hypot(gradient_x, gradient_y), EDGE_PERCENTILE)
    return max(float(strength), MIN_EDGE_STRENGTH)
