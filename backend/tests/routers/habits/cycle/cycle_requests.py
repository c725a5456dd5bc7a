async def put_day(client, day, flow="medium", **fields):
    return await client.put_record("/entries/cycle-days", date=day, flow=flow, **fields)


async def log_days(client, *days):
    for day in days:
        (await put_day(client, day)).raise_for_status()


async def get_prediction(client):
    return await client.get_json("/cycle/prediction")
