"""Two API processes, two workers and beat, with PostgreSQL, Redis, SeaweedFS and an SMTP server of their own."""

import asyncio
import email.policy
import json
import os
import subprocess
import sys
from base64 import b64encode
from contextlib import ExitStack, contextmanager

import boto3
import psycopg
from aiosmtpd.controller import Controller
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from celery import Celery
from redis import Redis, RedisError

from bobbin.accounts.challenges import delete_expired_challenges
from dev.production_processes import (
    BASE_ENVIRONMENT,
    SERVER_DIRECTORY,
    ApiProcess,
    ManagedProcess,
    find_free_port,
    wait_until,
)
from system_tests.postgres_server import PostgresServer
from system_tests.providers import Providers
from tests.support.local_server import serve_on_loopback

WEBHOOK_SECRET = b64encode(b"the secret of the system tests").decode()
SERVICE_TIMEOUT_SECONDS = 3
CELERY_COMMAND = [sys.executable, "-m", "celery", "--quiet", "--app=wsgi:celery"]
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
        self.ignores_next_message = False

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  # aiosmtpd defines the name.
        if self.ignores_next_message:
            self.ignores_next_message = False
            await asyncio.sleep(SERVICE_TIMEOUT_SECONDS * 2)
            return "451 Timed out"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"

    def list_subjects(self, recipient):
        return [message["Subject"] for message in self.messages if message["To"] == recipient]


class Deployment:
    def __init__(self, directory):
        self.directory = directory
        self.postgres = PostgresServer()
        self.database_url = self.postgres.database_url
        self.inbox = SmtpInbox()
        self.providers = Providers()
        redis_port, storage_port, smtp_port = find_free_port(), find_free_port(), find_free_port()
        self.environment = {
            **BASE_ENVIRONMENT,
            "DATABASE_URL": self.database_url,
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
            "S3_ENDPOINT_URL": f"http://127.0.0.1:{storage_port}",
            "MEDIA_BASE_URL": f"http://127.0.0.1:{storage_port}/bobbin",
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "TRUSTED_PROXY_COUNT": "1",
            "PAYMENT_WEBHOOK_SECRET": WEBHOOK_SECRET,
            "S3_TIMEOUT_SECONDS": str(SERVICE_TIMEOUT_SECONDS),
            "SMTP_TIMEOUT_SECONDS": str(SERVICE_TIMEOUT_SECONDS),
        }
        self.bucket = boto3.resource(
            "s3",
            endpoint_url=self.environment["S3_ENDPOINT_URL"],
            region_name=self.environment["S3_REGION"],
            aws_access_key_id=self.environment["S3_ACCESS_KEY_ID"],
            aws_secret_access_key=self.environment["S3_SECRET_ACCESS_KEY"],
            config=Config(retries={"max_attempts": 0}),
        ).Bucket("bobbin")
        self.smtp_server = Controller(self.inbox, hostname="127.0.0.1", port=smtp_port)
        self.redis = self._define_process(
            "redis", ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""]
        )
        self.storage = self._define_storage(storage_port)
        self.api_processes = [ApiProcess(self.environment, directory) for _ in range(2)]
        self.default_worker = self._define_worker("default")
        self.media_worker = self._define_worker("media,video,lesson")
        self.beat = self._define_process("beat", [*CELERY_COMMAND, "beat", f"--schedule={directory / 'schedule'}"])

    @contextmanager
    def run(self):
        with ExitStack() as stack:
            stack.enter_context(self.postgres.run())
            providers_url = stack.enter_context(serve_on_loopback(self.providers.wsgi_app))
            self.environment |= self.providers.build_environment(providers_url, self.directory)
            self.smtp_server.start()
            stack.callback(self.smtp_server.stop)
            for process in (
                self.redis,
                self.storage,
                *self.api_processes,
                self.default_worker,
                self.media_worker,
                self.beat,
            ):
                stack.enter_context(process)
            self.run_command("db", "upgrade")
            wait_until(self._create_bucket)
            self.wait_until_ready()
            yield self

    def wait_until_ready(self):
        for api_process in self.api_processes:
            wait_until(api_process.is_ready)

    def run_sql(self, statement):
        """Return the number of rows that `statement` selects or changes."""
        with psycopg.connect(self.database_url) as connection:
            return connection.execute(statement).rowcount

    def enqueue_task(self, task, queue="default"):
        with Celery(broker=self.environment["REDIS_URL"], set_as_current=False) as celery:
            celery.send_task(task.name, queue=queue)

    def count_queued_tasks(self, queue):
        """Return None while Redis is unreachable."""
        try:
            return Redis.from_url(self.environment["REDIS_URL"]).llen(queue)
        except RedisError:
            return None

    @contextmanager
    def stop_redis(self):
        """It starts again without its data."""
        self.redis.kill()
        try:
            yield
        finally:
            self.redis.start()
            wait_until(lambda: self.count_queued_tasks("default") is not None)
            self.wait_for_workers()

    def wait_for_workers(self):
        """Celery exits if it loses Redis while it acknowledges a task, so this restarts it, as a supervisor would."""

        def are_queues_consumed():
            for worker in (self.default_worker, self.media_worker):
                if worker.process.poll() is not None:
                    worker.kill_and_restart()
            return self.count_queued_tasks("default") == self.count_queued_tasks("media") == 0

        for queue in ("default", "media"):
            self.enqueue_task(delete_expired_challenges, queue)
        wait_until(are_queues_consumed)

    @contextmanager
    def stop_postgres(self):
        self.postgres.kill()
        try:
            yield
        finally:
            self.postgres.start()
            self.wait_until_ready()

    def run_command(self, *arguments):
        command = [sys.executable, "-m", "flask", "--app", "wsgi", *arguments]
        return subprocess.check_output(command, cwd=SERVER_DIRECTORY, env={**os.environ, **self.environment}, text=True)

    def _define_process(self, name, command):
        return ManagedProcess(command, self.environment, self.directory / f"{name}.log")

    def _define_worker(self, queues):
        name = queues.split(",")[0]
        options = [f"--queues={queues}", f"--hostname={name}@localhost", "--concurrency=1"]
        return self._define_process(f"worker-{name}", [*CELERY_COMMAND, "worker", *options])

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
        client = self.bucket.meta.client
        try:
            if not client.list_buckets()["Buckets"]:
                client.create_bucket(Bucket="bobbin")
            client.put_bucket_policy(Bucket="bobbin", Policy=json.dumps(BUCKET_POLICY))
            return client.put_object(Bucket="bobbin", Key="readiness", Body=b"ready")
        except (BotoCoreError, ClientError):
            return None
