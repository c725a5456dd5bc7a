"""Logs the entries that the query tests ask about."""

RANGE_DASH = "\N{THIN SPACE}–\N{THIN SPACE}"


async def log_entry(client, collection, day, **fields):
    time_field = "eatenAt" if collection == "meals" else "at"
    fields[time_field] = f"{day}T08:00:00Z"
    (await client.put_entry(collection, **fields)).raise_for_status()


async def log_run(client, day, km, activity="Running"):
    await log_entry(client, "workouts", day, activity=activity, distanceKm=km)
