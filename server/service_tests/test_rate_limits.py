from uuid import uuid4

import httpx

from curlprint.accounts.password_router import RESET_CLIENT_LIMIT
from service_tests.support.members import generate_client_address
from service_tests.support.polling import wait_until


def guess_reset_code(api_url, forwarded_for):
    """Send a request that is limited only by client address, and return its status code."""
    body = {"email": f"{uuid4().hex}@example.com", "code": "000000", "newPassword": "password"}
    url = f"{api_url}/auth/password-reset/confirm"
    return httpx.post(url, json=body, headers={"X-Forwarded-For": forwarded_for}).status_code


def exhaust_client_limit(api_url):
    """Use up the limit of a new client address, and return the address."""
    client_address = generate_client_address()
    for _ in range(RESET_CLIENT_LIMIT.request_count):
        guess_reset_code(api_url, client_address)
    return client_address


def test_limit_is_shared_between_api_processes(api_url, second_api_url):
    # A process counts locally for some seconds after the Redis outage of an earlier test.
    assert wait_until(
        lambda: guess_reset_code(second_api_url, exhaust_client_limit(api_url)) == 429
    )


def test_clients_behind_one_proxy_have_separate_limits(second_api_url):
    exhaust_client_limit(second_api_url)

    assert guess_reset_code(second_api_url, generate_client_address()) == 400


def test_address_that_the_client_itself_forwards_is_ignored(second_api_url):
    client_address = exhaust_client_limit(second_api_url)

    forwarded_for = f"{generate_client_address()}, {client_address}"

    assert guess_reset_code(second_api_url, forwarded_for) == 429


def test_each_process_enforces_the_limit_during_a_redis_outage(second_api_url, proxies):
    with proxies["redis"].simulate_outage():
        status_code = guess_reset_code(second_api_url, exhaust_client_limit(second_api_url))

    assert status_code == 429
