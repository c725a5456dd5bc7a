import pytest

from app.domain.sync.records import TYPED_DEVICE_ID

TODAY = "2027-01-10"


async def put_mood(client, date=TODAY, **fields):
    return await client.put_record("/entries/mood-days", date=date, **fields)


async def put_typed_reading(client, **fields):
    device_id = str(TYPED_DEVICE_ID)
    return await client.put_record("/health-days", date=TODAY, deviceId=device_id, **fields)


async def read_today(client):
    [day] = (await client.get_json("/stats", period="day", date=TODAY))["days"]
    return day


async def test_a_date_has_one_mood(client):
    await put_mood(client, mood="low")

    await put_mood(client, mood="good")

    assert [day["mood"] for day in await client.list_records("moodDays")] == ["good"]


async def test_a_repeated_symptom_is_stored_once(client):
    response = await put_mood(client, symptoms=["tired", "tired"])

    assert response.json()["symptoms"] == ["tired"]


async def test_a_future_mood_is_rejected(client):
    response = await put_mood(client, date="2027-01-11", mood="good")

    assert response.json()["code"] == "date_in_future"


@pytest.mark.parametrize("field", ["waistCm", "hipsCm", "bodyFatPercent"])
async def test_an_impossible_measurement_names_its_field(client, field):
    response = await client.put_record("/entries/measurements", date=TODAY, **{field: 300})

    assert response.json()["parameters"]["field"] == field


async def test_a_null_clears_a_typed_value(client):
    await put_typed_reading(client, steps=5000, sleepMin=420)

    await put_typed_reading(client, sleepMin=420)

    assert (await read_today(client))["steps"] is None


async def test_deleting_every_imported_reading_keeps_typed_values(client):
    await put_typed_reading(client, steps=5000)

    await client.delete("/health-days")

    assert (await read_today(client))["steps"] == 5000


async def test_a_typed_value_makes_a_logged_day(client):
    await put_typed_reading(client, sleepMin=420)

    assert (await read_today(client))["isLogged"] is True
