import shutil

import pytest

from dev.production_processes import wait_until
from system_tests.clients import notify_payment, sign_in
from system_tests.deployment import Deployment
from tests.support.commerce import get_product, open_shop, submit_address, submit_order, submit_product
from tests.support.media import upload_photo

REQUIRED_PROGRAMS = ("redis-server", "weed", "pg_config", "pg_dump")


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    if missing_programs := [name for name in REQUIRED_PROGRAMS if not shutil.which(name)]:
        pytest.exit(
            f"The system tests need Redis, SeaweedFS and PostgreSQL. Not on PATH: {', '.join(missing_programs)}"
        )
    with Deployment(tmp_path_factory.mktemp("deployment")).run() as deployment:
        yield deployment


@pytest.fixture
def member(deployment):
    return sign_in(deployment)


@pytest.fixture
def other_member(deployment):
    """A member on the second API process."""
    return sign_in(deployment, process_index=1)


@pytest.fixture(scope="session")
def seller(deployment):
    seller = open_shop(sign_in(deployment, process_index=1))
    account_id = deployment.run_command("bank", "export-accounts").splitlines()[1].split(",")[0]
    deployment.run_command("bank", "review-account", account_id.strip('"'), "verified")
    return seller


@pytest.fixture(scope="session")
def product_id(seller):
    product = submit_product(seller, stock=1000, media=[{"key": upload_photo(seller)}], shouldPublish=True).json
    wait_until(lambda: get_product(seller, product["id"])["isForSale"])
    return product["id"]


@pytest.fixture
def unpaid_order(member, seller, product_id):
    submit_address(member)
    return submit_order(member, seller, product_id).json


@pytest.fixture
def paid_order(member, unpaid_order):
    notify_payment(member, unpaid_order)
    return unpaid_order
