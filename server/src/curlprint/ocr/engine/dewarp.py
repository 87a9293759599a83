"""Straightens tilted and curved lines of text, which the text detector would otherwise drop.

The corners of letters form a point cloud. When lines are horizontal, the histogram of the
points' y coordinates has a sharp peak for each line, so both the tilt and the bend are found by
maximizing the contrast of that histogram.
"""

from dataclasses import dataclass
from itertools import product

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.polynomial.legendre import legvander
from numpy.typing import NDArray

FloatArray = NDArray[np.floating]

MIN_POINT_COUNT = 100
MAX_POINT_COUNT = 8000
MIN_RELATIVE_CORNER_RESPONSE = 0.03
# In pixels.
MARGIN = 48
MIN_TEXT_RADIUS = 192

BEND_DEGREE = 4
MIN_COLUMN_SCALE = 0.5
# Offsets in pixels that are tried for the coefficients of one polynomial degree, in order.
WIDE_OFFSETS = np.arange(-48, 49, 4)
NARROW_OFFSETS = np.arange(-4, 5)
SEARCH_STEPS = (
    (2, WIDE_OFFSETS),
    (1, WIDE_OFFSETS),
    (2, WIDE_OFFSETS),
    *[(degree, NARROW_OFFSETS) for degree in (1, 2, 4, 3) * 3],
)


@dataclass(frozen=True)
class DewarpedPhoto:
    pixels: MatLike
    frame_distances: FloatArray
    """For each pixel, its distance to the nearest edge of the original photo."""

    def get_frame_distance(self, x: float, y: float) -> float:
        height, width = self.frame_distances.shape
        return float(self.frame_distances[min(int(y), height - 1), min(int(x), width - 1)])

    def rotate_half_turn(self) -> "DewarpedPhoto":
        return DewarpedPhoto(np.rot90(self.pixels, 2), np.rot90(self.frame_distances, 2))


def dewarp_photo(photo: MatLike) -> DewarpedPhoto | None:
    """Return the text area of `photo` with horizontal lines, or None when it has no detail."""
    points = _find_corner_points(photo)
    if len(points) < MIN_POINT_COUNT:
        return None
    rotation = _estimate_rotation(points)
    x, y = _build_straightening_grid(points @ rotation)
    source_x, source_y = ((row[0] * x + row[1] * y).astype(np.float32) for row in rotation)
    return _resample_photo(photo, source_x, source_y)


def _build_straightening_grid(points: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return x and y coordinates that cover `points`, with each row following a line's bend."""
    low, high = np.percentile(points, [0.5, 99.5], axis=0)
    center, radius = (low + high) / 2, np.maximum((high - low) / 2, MIN_TEXT_RADIUS)
    offsets = points - center
    coefficients = _estimate_bend(offsets, radius)

    start, stop = offsets.min(axis=0) - MARGIN, offsets.max(axis=0) + MARGIN
    x = np.arange(start[0], stop[0])
    straight_y = np.arange(start[1], stop[1])[:, np.newaxis]
    shift, shear = (_evaluate_polynomials(x / radius[0]) @ coefficients).T
    # Solves straight_y = y - shift - shear * y / radius for y.
    y = (straight_y + shift) / np.maximum(1 - shear / radius[1], MIN_COLUMN_SCALE)
    return x + center[0], y + center[1]


def _find_corner_points(photo: MatLike) -> FloatArray:
    """Return a sample of (x, y) corner pixels. Straight edges, such as a bottle's, have none."""
    gray = cv2.GaussianBlur(cv2.cvtColor(photo, cv2.COLOR_BGR2GRAY), (0, 0), 1)
    response = cv2.cornerMinEigenVal(gray, blockSize=3)
    is_corner = response > MIN_RELATIVE_CORNER_RESPONSE * response.max()
    points = np.argwhere(is_corner.T)
    return np.random.default_rng(0).permutation(points)[:MAX_POINT_COUNT].astype(np.float64)


def _estimate_rotation(points: FloatArray) -> FloatArray:
    rotations = (
        np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]])
        for angle in np.radians(np.arange(-90, 90, 0.5))
    )
    return max(rotations, key=lambda rotation: _measure_line_contrast(points @ rotation[:, 1]))


def _estimate_bend(points: FloatArray, radius: FloatArray) -> FloatArray:
    """Fit the lines' vertical displacement by block coordinate ascent.

    Row i of the result weights the polynomial of degree i + 1 in x. Its two columns are the
    weight at the text's center and its change toward the bottom, which perspective causes.
    """
    x, y = (points / radius).T
    terms = _evaluate_polynomials(x).T[:, np.newaxis] * [np.ones_like(y), y]
    coefficients = np.zeros((BEND_DEGREE, 2))
    straight_y = points[:, 1]
    for degree, offsets in SEARCH_STEPS:
        steps = np.array(list(product(offsets, repeat=2)), dtype=np.float64)
        term = terms[degree - 1]
        contrasts = [_measure_line_contrast(straight_y - step @ term) for step in steps]
        best_step = steps[np.argmax(contrasts)]
        coefficients[degree - 1] += best_step
        straight_y = straight_y - best_step @ term
    return coefficients


def _evaluate_polynomials(x: FloatArray) -> FloatArray:
    # Legendre polynomials are orthogonal on [-1, 1], so each degree can be fitted separately.
    return legvander(np.clip(x, -1.05, 1.05), BEND_DEGREE)[:, 1:]


def _measure_line_contrast(y: FloatArray) -> float:
    """Return the energy of the histogram of `y` at the frequencies of lines of text."""
    bins = (y - y.min()).astype(np.intp) + MARGIN
    histogram = np.bincount(bins, minlength=bins.max() + MARGIN).astype(np.float64)[np.newaxis]
    # A difference of Gaussians removes both single-pixel noise and the outline of the text block.
    fine = cv2.GaussianBlur(histogram, ksize=(9, 1), sigmaX=1.5)
    coarse = cv2.GaussianBlur(histogram, ksize=(73, 1), sigmaX=12)
    return cv2.norm(fine, coarse, cv2.NORM_L2SQR)


def _resample_photo(photo: MatLike, source_x: FloatArray, source_y: FloatArray) -> DewarpedPhoto:
    height, width = photo.shape[:2]
    return DewarpedPhoto(
        pixels=cv2.remap(
            photo, source_x, source_y, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
        ),
        frame_distances=np.minimum(
            np.minimum(source_x, width - source_x), np.minimum(source_y, height - source_y)
        ),
    )
