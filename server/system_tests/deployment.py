"""Two API processes and two workers, with Redis, SeaweedFS and an SMTP server of their own."""

import email.policy
import json
import os
import subprocess
import sys
from contextlib import ExitStack, contextmanager

import boto3
from aiosmtpd.controller import Controller
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from dev.production_processes import (
    BASE_ENVIRONMENT,
    SERVER_DIRECTORY,
    ApiProcess,
    ManagedProcess,
    find_free_port,
    wait_until,
)

# The policy that docs/deployment.md gives.
BUCKET_POLICY = {
    "Version": "2012-10-17",
    "Statement": [
        {"Effect": "Allow", "Principal": "*", "Action": "s3:GetObject", "Resource": "arn:aws:s3:::bobbin/public/*"}
    ],
}


class SmtpInbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  # aiosmtpd defines the name.
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"

    def list_subjects(self, recipient):
        return [message["Subject"] for message in self.messages if message["To"] == recipient]


class Deployment:
    def __init__(self, database_url, directory):
        self.directory = directory
        self.inbox = SmtpInbox()
        redis_port, storage_port, smtp_port = find_free_port(), find_free_port(), find_free_port()
        self.environment = {
            **BASE_ENVIRONMENT,
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
            "S3_ENDPOINT_URL": f"http://127.0.0.1:{storage_port}",
            "MEDIA_BASE_URL": f"http://127.0.0.1:{storage_port}/bobbin",
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "TRUSTED_PROXY_COUNT": "1",
        }
        self.smtp_server = Controller(self.inbox, hostname="127.0.0.1", port=smtp_port)
        self.redis = self._define_process(
            "redis", ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""]
        )
        self.storage = self._define_storage(storage_port)
        self.api_processes = [ApiProcess(self.environment, directory) for _ in range(2)]
        self.default_worker = self._define_worker("default")
        self.media_worker = self._define_worker("media,video,lesson")

    @contextmanager
    def run(self):
        with ExitStack() as stack:
            self.smtp_server.start()
            stack.callback(self.smtp_server.stop)
            for process in (self.redis, self.storage, *self.api_processes, self.default_worker, self.media_worker):
                stack.enter_context(process)
            self.run_command("db", "upgrade")
            wait_until(self._create_bucket)
            for api_process in self.api_processes:
                wait_until(api_process.is_ready)
            yield self

    def run_command(self, *arguments):
        command = [sys.executable, "-m", "flask", "--app", "wsgi", *arguments]
        return subprocess.check_output(command, cwd=SERVER_DIRECTORY, env={**os.environ, **self.environment}, text=True)

    def _define_process(self, name, command):
        return ManagedProcess(command, self.environment, self.directory / f"{name}.log")

    def _define_worker(self, queues):
        name = queues.split(",")[0]
        options = [f"--queues={queues}", f"--hostname={name}@localhost", "--concurrency=1"]
        return self._define_process(
            f"worker-{name}", [sys.executable, "-m", "celery", "--quiet", "--app=wsgi:celery", "worker", *options]
        )

    def _define_storage(self, s3_port):
        credentials = {
            "accessKey": self.environment["S3_ACCESS_KEY_ID"],
            "secretKey": self.environment["S3_SECRET_ACCESS_KEY"],
        }
        config_path = self.directory / "s3.json"
        config_path.write_text(
            json.dumps({"identities": [{"name": "bobbin", "credentials": [credentials], "actions": ["Admin"]}]})
        )
        internal_ports = [
            "master.port",
            "volume.port",
            "filer.port",
            *(f"{name}.port.grpc" for name in ("master", "volume", "filer", "s3")),
        ]
        options = [
            f"-dir={self.directory}",
            "-ip=127.0.0.1",
            "-master.volumeSizeLimitMB=64",
            "-volume.max=50",
            "-volume.minFreeSpace=0",
        ]
        options += ["-s3", f"-s3.config={config_path}", f"-s3.port={s3_port}", "-s3.port.iceberg=0"]
        options += [f"-{name}={find_free_port()}" for name in internal_ports]
        return self._define_process("storage", ["weed", "server", *options])

    def _create_bucket(self):
        client = boto3.client(
            "s3",
            endpoint_url=self.environment["S3_ENDPOINT_URL"],
            region_name=self.environment["S3_REGION"],
            aws_access_key_id=self.environment["S3_ACCESS_KEY_ID"],
            aws_secret_access_key=self.environment["S3_SECRET_ACCESS_KEY"],
            config=Config(retries={"max_attempts": 0}),
        )
        try:
            if not client.list_buckets()["Buckets"]:
                client.create_bucket(Bucket="bobbin")
            client.put_bucket_policy(Bucket="bobbin", Policy=json.dumps(BUCKET_POLICY))
            return client.put_object(Bucket="bobbin", Key="readiness", Body=b"ready")
        except (BotoCoreError, ClientError):
            return None
