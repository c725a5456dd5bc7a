async def test_released_readings_have_the_user_id_as_their_device_id(client):
    days = await client.list_records("healthDays")

    assert {day["deviceId"] for day in days} == {str(client.user_id)}
