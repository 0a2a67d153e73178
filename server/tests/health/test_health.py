from tests.support.database import build_database_url


async def test_is_healthy_with_the_database(api):
    response = await api.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_is_unhealthy_before_migration(start_api):
    api = await start_api(database_url=build_database_url("postgres"))

    assert (await api.get("/health")).status_code == 503
