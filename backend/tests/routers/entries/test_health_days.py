from uuid import uuid4

PHONE_A, PHONE_B = str(uuid4()), str(uuid4())


async def put_health_day(client, day="2027-01-10", **fields):
    return await client.put_record("/health-days", date=day, **fields)


async def test_second_import_replaces_the_day(client):
    await put_health_day(client, steps=9000)
    await put_health_day(client, steps=8000)

    assert [day["steps"] for day in await client.list_records("healthDays")] == [8000]


async def test_future_date_is_rejected(client):
    response = await put_health_day(client, "2027-01-12", steps=100)

    assert response.json()["code"] == "date_in_future"


async def test_deleting_all_days_includes_old_ones(create_client):
    client = await create_client(tier="promax")
    await put_health_day(client, "2025-05-01", steps=7000)

    await client.delete("/health-days")

    [day] = (await client.get_json("/stats", date="2025-05-01"))["days"]
    assert day["steps"] is None


async def test_deleting_all_days_syncs_as_deleted_rows_without_metrics(client):
    cursor = (await put_health_day(client, steps=8000, sleepMin=420)).json()["revision"]

    await client.delete("/health-days")

    [day] = (await client.get_json("/sync", cursor=cursor))["records"]["healthDays"]
    assert day["deletedAt"] is not None
    assert (day["steps"], day["sleepMin"]) == (None, None)


async def test_day_can_be_imported_again_after_deletion(client, clock):
    await put_health_day(client, steps=8000)
    await client.delete("/health-days")
    clock.advance_time(minutes=1)

    await put_health_day(client, steps=8200)

    assert [day["steps"] for day in await client.list_records("healthDays")] == [8200]


async def test_deleting_all_days_keeps_those_of_other_users(client, create_client):
    await put_health_day(client, steps=8000)

    await (await create_client()).delete("/health-days")

    assert len(await client.list_records("healthDays")) == 1


async def get_metrics(client):
    [day] = (await client.get_json("/stats", date="2027-01-10"))["days"]
    return day["steps"], day["sleepMin"]


async def test_day_has_the_largest_reading_of_each_metric(client):
    await put_health_day(client, deviceId=PHONE_A, steps=9000, sleepMin=420)
    await put_health_day(client, deviceId=PHONE_B, steps=300)

    assert await get_metrics(client) == (9000, 420)


async def test_missing_metric_keeps_the_stored_one(client):
    await put_health_day(client, deviceId=PHONE_A, steps=9000, sleepMin=420)
    await put_health_day(client, deviceId=PHONE_A, steps=9100)

    assert await get_metrics(client) == (9100, 420)


async def test_deleting_one_device_keeps_the_readings_of_another(client):
    await put_health_day(client, deviceId=PHONE_A, steps=9000, sleepMin=420)
    await put_health_day(client, deviceId=PHONE_B, steps=300)

    await client.delete("/health-days", params={"deviceId": PHONE_A})

    assert await get_metrics(client) == (300, None)
