"""Requests that the tests of goals share."""

from datetime import date
from uuid import UUID

from app.domain.sync.records import Collection, derive_daily_id

SET_ID = "7b0c1f3e-5a52-4c7e-9d1a-2f6e8b4c0a11"
WATER_GOAL = {"setId": SET_ID, "title": "Drink water", "metric": "water_glasses", "target": 8}


async def put_goal(client, goal_id=None, **fields):
    return await client.put_record("/goals", goal_id, **(WATER_GOAL | fields))


async def create_goal(client, **fields):
    return (await put_goal(client, **fields)).raise_for_status().json()


async def put_check_in(client, goal, day, met=True):
    check_in_id = derive_daily_id(
        UUID(goal["id"]), Collection.GOAL_CHECK_INS, date.fromisoformat(day)
    )
    return await client.put_record(
        "/goal-check-ins", check_in_id, goalId=goal["id"], date=day, met=met
    )


async def close_goal_set(client):
    return await client.post(f"/goal-sets/{SET_ID}/close")
