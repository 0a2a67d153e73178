from uuid import uuid4

import pytest


def spend_message(client, install_id):
    body = {"installId": install_id, "text": "what is gravity", "language": "en"}
    client.post("/ask", json=body).raise_for_status()


def get_remaining(client, install_id):
    return client.get("/quota", headers={"X-Install-Id": install_id}).json()["remaining"]


def test_resetting_the_quota_restores_the_daily_limit(dev_client):
    install_id = str(uuid4())
    spend_message(dev_client, install_id)

    dev_client.delete("/dev/quota", headers={"X-Install-Id": install_id})

    assert get_remaining(dev_client, install_id) == 10


def test_resetting_the_quota_leaves_other_installs_unchanged(dev_client):
    install_id = str(uuid4())
    spend_message(dev_client, install_id)

    dev_client.delete("/dev/quota", headers={"X-Install-Id": str(uuid4())})

    assert get_remaining(dev_client, install_id) == 9


def test_the_quota_reset_is_not_in_the_api_schema(dev_client):
    assert "/dev/quota" not in dev_client.app.openapi()["paths"]


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://127.0.0.1:8090", True),
        ("http://192.168.1.20:8081", True),
        ("https://example.com", False),
        ("http://localhost.example.com", False),
    ],
)
def test_allows_cross_origin_requests_from_local_origins_only(dev_client, origin, is_allowed):
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}

    assert dev_client.options("/ask", headers=headers).is_success is is_allowed
