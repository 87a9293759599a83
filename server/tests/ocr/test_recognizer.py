import asyncio
import sys

import psutil
import pytest

from curlprint.errors import ApiError, ErrorCode
from curlprint.ocr.recognizer import SubprocessTextRecognizer

PRINT_OUTPUT = """print('{"boxes": [], "sharpness": 3}')"""
NEVER_FINISH = "import time; time.sleep(600)"


def create_recognizer(script, **options):
    return SubprocessTextRecognizer(command=[sys.executable, "-c", script], **options)


async def get_error_code(recognizer):
    with pytest.raises(ApiError) as error_info:
        await recognizer.recognize_text(b"jpeg" * 100_000)
    return error_info.value.code


@pytest.mark.parametrize("script", ["import missing_ocr_package", "print('not JSON')"])
async def test_reports_a_failing_engine_as_unavailable(script):
    assert await get_error_code(create_recognizer(script)) is ErrorCode.OCR_UNAVAILABLE


async def test_reports_a_missing_executable_as_unavailable(tmp_path):
    recognizer = SubprocessTextRecognizer(command=[str(tmp_path / "missing")])

    assert await get_error_code(recognizer) is ErrorCode.OCR_UNAVAILABLE


async def test_reports_a_slow_engine_as_timed_out():
    recognizer = create_recognizer(NEVER_FINISH, timeout_seconds=0.1)

    assert await get_error_code(recognizer) is ErrorCode.OCR_TIMEOUT


async def test_kills_the_engine_at_the_timeout():
    children_before = psutil.Process().children()

    await get_error_code(create_recognizer(NEVER_FINISH, timeout_seconds=0.1))

    assert psutil.Process().children() == children_before


async def test_refuses_a_photo_past_the_pending_limit():
    recognizer = create_recognizer(PRINT_OUTPUT, max_pending_count=1)

    _, code = await asyncio.gather(recognizer.recognize_text(b"jpeg"), get_error_code(recognizer))

    assert code is ErrorCode.OCR_BUSY


async def test_a_failure_frees_its_slot():
    recognizer = create_recognizer("raise SystemExit(1)", max_pending_count=1)
    await get_error_code(recognizer)

    assert await get_error_code(recognizer) is ErrorCode.OCR_UNAVAILABLE


async def test_runs_one_engine_at_a_time(tmp_path):
    log_path = tmp_path / "events.log"
    recognizer = create_recognizer(
        f"import time; log = open({str(log_path)!r}, 'a', buffering=1);"
        f"print('start', file=log); time.sleep(0.1); print('end', file=log); {PRINT_OUTPUT}"
    )

    await asyncio.gather(recognizer.recognize_text(b"first"), recognizer.recognize_text(b"second"))

    assert log_path.read_text().split() == ["start", "end", "start", "end"]


async def test_disables_the_telemetry_of_onnx_runtime(capfd):
    script = (
        f"import os, sys; sys.stderr.write(os.environ['ORT_DISABLE_TELEMETRY']); {PRINT_OUTPUT}"
    )

    await create_recognizer(script).recognize_text(b"jpeg")

    assert capfd.readouterr().err == "1"
