import time
from contextlib import contextmanager

POLL_INTERVAL_SECONDS = 0.05
TIMEOUT_SECONDS = 90


def wait_until(condition):
    """Call `condition` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was not met within {TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@contextmanager
def expect_log_message(log_path, message):
    """On exit, wait until `message` has been logged since entry."""
    initial_count = log_path.read_text().count(message)
    yield
    wait_until(lambda: log_path.read_text().count(message) > initial_count)
