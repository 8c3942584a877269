"""Runs another program on loopback for the duration of a test."""

import socket
import subprocess
import time
from contextlib import contextmanager


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def wait_until(condition, *, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        assert time.monotonic() < deadline, f"condition was false for {timeout_seconds} seconds"
        time.sleep(0.05)
    return result


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_program(arguments, *, port, **popen_options):
    with subprocess.Popen(arguments, **popen_options) as process:
        try:
            wait_until(lambda: is_port_open(port) or process.poll() is not None)
            assert process.poll() is None, f"{arguments[0]} exited with {process.returncode}"
            yield process
        finally:
            process.kill()
