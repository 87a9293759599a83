GZIP_HEADERS = {"Accept-Encoding": "gzip"}


async def test_compresses_a_large_response(guest_client):
    response = await guest_client.get("/scoring/rules", headers=GZIP_HEADERS)

    assert response.headers["Content-Encoding"] == "gzip"


async def test_leaves_a_small_response_uncompressed(guest_client):
    response = await guest_client.get("/health", headers=GZIP_HEADERS)

    assert "Content-Encoding" not in response.headers
