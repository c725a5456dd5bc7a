"""Stores the `records` of a contract case through the API."""


async def put_contract_records(client, records):
    """`client` must have Pro Max and the time zone UTC."""
    for collection, field_sets in records.items():
        for fields in field_sets:
            (await _put_record(client, collection, fields)).raise_for_status()


async def _put_record(client, collection, fields):
    if collection == "healthDays":
        return await client.put_record("/health-days", **fields)
    if collection == "fasts":
        defaults = {"plan": "16:8", "timezone": "UTC"}
        return await client.put_record("/entries/fasts", **defaults, **fields)
    time_field = "eatenAt" if collection == "meals" else "at"
    instant = f"{fields['localDate']}T09:00:00Z"
    return await client.put_entry(collection, **{time_field: instant}, **fields)
