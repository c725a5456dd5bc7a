from datetime import date
from uuid import UUID

from app.domain.sync.records import Collection, derive_daily_id

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]


async def put_promise(client, promise_id=None, **fields):
    body = {"title": "Stretch", "time": "22:00", "repeatDays": EVERY_DAY} | fields
    return await client.put_record("/promises", promise_id, **body)


async def put_check(client, promise_id, day, **fields):
    check_id = derive_daily_id(UUID(promise_id), Collection.PROMISE_CHECKS, date.fromisoformat(day))
    body = {"promiseId": promise_id, "date": day, "doneAt": f"{day}T08:00:00Z"} | fields
    return await client.put_record("/promise-checks", check_id, **body)
