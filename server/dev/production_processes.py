"""Runs the production entry on loopback, for the system tests and the benchmarks."""

import os
import re
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Self, TypeVar

import httpx
import psutil

from dev.app import CLASSIFIER_MODEL_PATH
from dev.settings import DevSettings

SERVER_DIRECTORY = Path(__file__).parents[1]
START_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1

# The caller adds the addresses of the servers that it has started.
BASE_ENVIRONMENT = {
    "SECRET_KEY": DevSettings.model_fields["secret_key"].default.get_secret_value(),
    "ENCRYPTION_KEYS": DevSettings.model_fields["encryption_keys"].default.get_secret_value(),
    "PAYMENT_WEBHOOK_SECRET": DevSettings.model_fields["payment_webhook_secret"].default.get_secret_value(),
    "PUBLIC_BASE_URL": "http://localhost",
    "OPERATOR_NAME": "Bobbin Ltd",
    "OPERATOR_ADDRESS": "1 Example Street",
    "SUPPORT_EMAIL": "support@example.com",
    "S3_BUCKET": "bobbin",
    "S3_REGION": "us-east-1",
    "S3_ACCESS_KEY_ID": "loopback",
    "S3_SECRET_ACCESS_KEY": "loopback-secret",
    "S3_ENDPOINT_URL": "http://localhost",
    "AWS_EC2_METADATA_DISABLED": "true",
    "MEDIA_BASE_URL": "http://localhost/bobbin",
    "BANK_ACCOUNT_HOLDER": "Bobbin Ltd",
    "BANK_IBAN": "DE89370400440532013000",
    "BANK_BIC": "COBADEFFXXX",
    "SMTP_HOST": "127.0.0.1",
    "MAIL_SENDER": "hello@example.com",
    "IMAGE_CLASSIFIER_MODEL_PATH": str(CLASSIFIER_MODEL_PATH),
}

ResultT = TypeVar("ResultT")


def wait_until(get_result: Callable[[], ResultT | None], timeout_seconds: float = START_TIMEOUT_SECONDS) -> ResultT:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"No truthy result within timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@dataclass
class ManagedProcess:
    """A command in a process group of its own. It can be started again after it has stopped."""

    command: list[str]
    environment: Mapping[str, str]
    log_path: Path

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(  # noqa: S603
                self.command,
                cwd=SERVER_DIRECTORY,
                env={**os.environ, **self.environment},
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def kill(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def kill_and_restart(self) -> None:
        self.kill()
        self.start()

    @contextmanager
    def pause(self) -> Iterator[None]:
        os.killpg(self.process.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self.process.pid, signal.SIGCONT)

    def read_log(self) -> str:
        return self.log_path.read_text()

    def read_peak_memory_mb(self) -> int:
        """Return the highest resident size that a current child process has had. It needs Linux."""
        statuses = [
            Path(f"/proc/{child.pid}/status").read_text() for child in psutil.Process(self.process.pid).children()
        ]
        return max(int(size_kb) for size_kb in re.findall(r"VmHWM:\s*(\d+)", "".join(statuses))) // 1024

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.kill()


class ApiProcess(ManagedProcess):
    """gunicorn with one worker."""

    def __init__(self, environment: Mapping[str, str], log_directory: Path) -> None:
        port = find_free_port()
        self.base_url = f"http://127.0.0.1:{port}"
        command = [sys.executable, "-m", "gunicorn", f"--bind=127.0.0.1:{port}", "--workers=1", "wsgi:app"]
        super().__init__(command, environment, log_directory / f"api-{port}.log")

    def is_ready(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"gunicorn has exited: {self.read_log()[-2000:]}")
        try:
            return httpx.get(f"{self.base_url}/health/ready").is_success
        except httpx.TransportError:
            return False
