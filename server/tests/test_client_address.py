import pytest

from curlprint.rate_limits import normalize_client_address


@pytest.mark.parametrize(
    ("host", "expected_key"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:aaaa:bbbb:cccc:dddd", "2001:db8:1:2::/64"),
    ],
)
def test_client_address_identifies_one_subscriber(host, expected_key):
    assert normalize_client_address(host) == expected_key
