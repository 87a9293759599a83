from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from service_tests.support.polling import expect_log_message, wait_until
from service_tests.support.tcp_proxy import Outage
from tests.factories.accounts import build_deletion_body
from tests.factories.media import build_upload
from tests.factories.progress import build_entry_body


@pytest.mark.parametrize("outage", Outage)
@pytest.mark.parametrize("service", ["redis", "s3", "smtp"])
def test_scanning_and_search_work_during_an_outage(member, product, proxies, service, outage):
    with proxies[service].simulate_outage(outage):
        responses = [
            member.client.get(f"/products/barcode/{product.barcode}"),
            member.client.get("/products", params={"q": product.name}),
            member.client.post("/labels/analysis", json={"text": "Water, Glycerin"}),
        ]

    assert [response.status_code for response in responses] == [200, 200, 200]


@pytest.mark.parametrize("outage", Outage)
@pytest.mark.parametrize("service", ["redis", "s3", "smtp"])
def test_edit_during_an_outage_is_saved(member, proxies, service, outage):
    body = build_entry_body()

    with proxies[service].simulate_outage(outage):
        member.client.post("/progress", json=body).raise_for_status()

    assert [entry["id"] for entry in member.client.get("/progress").json()] == [body["id"]]


def test_upload_answers_503_during_an_s3_outage_and_succeeds_afterwards(member, proxies):
    upload = build_upload()
    with proxies["s3"].simulate_outage():
        failed_response = member.client.post("/media", **upload)

    photo = member.client.post("/media", **upload).json()

    assert failed_response.status_code == 503
    assert httpx.get(photo["url"]).status_code == 200


def test_blocked_uploads_do_not_exhaust_the_database_pool(member, product, proxies, environment):
    upload_count = int(environment["DATABASE_POOL_SIZE"]) * int(environment["WEB_CONCURRENCY"]) + 1
    proxies["s3"].close_connections()

    with (
        ThreadPoolExecutor(upload_count) as executor,
        proxies["s3"].simulate_outage(Outage.UNRESPONSIVE),
    ):
        for _ in range(upload_count):
            executor.submit(member.client.post, "/media", **build_upload())
        wait_until(lambda: len(proxies["s3"].open_connections) >= upload_count)
        response = member.client.get(f"/products/barcode/{product.barcode}")

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("service", "failure_message"),
    [
        ("redis", "send-queued-mail is left to its scheduled run"),
        ("smtp", "Delivery of queued mail"),
    ],
    ids=["redis", "smtp"],
)
def test_mail_is_sent_after_an_outage(member, proxies, maildir, log_path, service, failure_message):
    with proxies[service].simulate_outage(), expect_log_message(log_path, failure_message):
        member.client.post("/auth/password-reset", json={"email": member.email}).raise_for_status()

    assert wait_until(lambda: maildir.find_message(member.email))


@pytest.mark.parametrize(
    ("service", "failure_message"),
    [
        ("redis", "delete-queued-files is left to its scheduled run"),
        ("s3", "Task delete-queued-files failed"),
    ],
    ids=["redis", "s3"],
)
def test_files_are_deleted_after_an_outage(member, proxies, log_path, service, failure_message):
    photo = member.client.post("/media", **build_upload()).json()

    with proxies[service].simulate_outage(), expect_log_message(log_path, failure_message):
        member.client.request("DELETE", "/me", json=build_deletion_body()).raise_for_status()

    assert wait_until(lambda: httpx.get(photo["url"]).status_code == 404)


def test_api_is_live_but_not_ready_during_a_postgres_outage(member, proxies):
    with proxies["postgres"].simulate_outage():
        responses = [member.client.get(path) for path in ("/health", "/health/ready")]

    assert [response.status_code for response in responses] == [200, 503]


def test_edit_answers_503_during_a_postgres_outage(member, proxies):
    with proxies["postgres"].simulate_outage():
        response = member.client.post("/progress", json=build_entry_body())

    assert response.status_code == 503


def test_first_request_after_a_postgres_restart_succeeds(member, proxies):
    proxies["postgres"].close_connections()

    assert member.client.post("/progress", json=build_entry_body()).status_code == 201
