import json
import time
from uuid import uuid4

import httpx

from dev.production_processes import wait_until


def read_logs(deployment, pattern):
    return "".join(path.read_text() for path in deployment.directory.glob(f"{pattern}.log"))


def list_log_entries(deployment, pattern, request_id):
    return [json.loads(line) for line in read_logs(deployment, pattern).splitlines() if request_id in line]


def test_request_id_is_in_the_logs_of_the_request_and_its_task(deployment, member):
    request_id = member.post("/me/deletion/code").headers["X-Request-ID"]

    [task_entry] = wait_until(lambda: list_log_entries(deployment, "worker-*", request_id))
    [request_entry] = list_log_entries(deployment, "api-*", request_id)
    assert (request_entry["route"], request_entry["status"]) == ("/me/deletion/code", 200)
    assert "send_code" in task_entry["message"]


def test_logs_contain_no_address_search_or_secret(deployment, member, unpaid_order):
    payment_path = httpx.URL(unpaid_order["paymentUrl"]).path
    member.get(payment_path)
    member.get("/search/users?text=zebulon")

    logs = read_logs(deployment, "api-*") + read_logs(deployment, "worker-*")

    assert [
        value for value in (member.user.email, member.token, payment_path, "zebulon", "Alder") if value in logs
    ] == []


def test_sign_in_limit_counts_the_address_that_the_proxy_adds(member):
    body = {"email": f"{uuid4().hex}@example.com"}

    def request_code(forwarded_addresses):
        return member.post("/auth/code", json=body, headers={"X-Forwarded-For": forwarded_addresses}).status_code

    assert [request_code(f"198.51.100.{index}, 203.0.113.1") for index in range(6)] == [200] * 5 + [429]
    assert request_code("203.0.113.2") == 200


def test_beat_starts_the_periodic_tasks(deployment):
    assert wait_until(lambda: "enqueue_due_orders" in deployment.default_worker.read_log())


def test_shutdown_finishes_a_running_request_and_closes_sockets(deployment, member):
    api_process = deployment.api_processes[0]

    def generate_body_across_shutdown():
        yield b'{"currency":'
        time.sleep(0.5)
        api_process.process.terminate()
        wait_until(lambda: not socket.connected, timeout_seconds=20)
        yield b'"EUR"}'

    with member.connect_socket() as socket:
        response = member.put("/me/currency", data=generate_body_across_shutdown(), content_type="application/json")
    exit_code = api_process.process.wait()
    api_process.start()
    wait_until(api_process.is_ready)

    assert (response.json["currency"], exit_code) == ("EUR", 0)
