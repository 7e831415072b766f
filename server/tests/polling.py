import time


def wait_until(get_value, timeout_seconds=120):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"No truthy value within {timeout_seconds} seconds"
        time.sleep(0.05)
    return value
