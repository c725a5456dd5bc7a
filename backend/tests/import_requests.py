"""Requests to the import routes, and small synthetic exports."""

import json

FOOD_HEADER = "Day,Time,Group,Food Name,Amount,Energy (kcal),Carbs (g),Fat (g),Protein (g)"
OATS_ROW = "2027-01-04,8:10 AM,Breakfast,Oats,40.00 g,152.00,27.00,2.60,5.30"
PEAR_ROW = "2027-01-05,,Snacks,Pear,1.00 medium,101.00,27.00,0.20,0.60"
FOOD_FILE = f"{FOOD_HEADER}\n{OATS_ROW}\n{PEAR_ROW}"
STRONG_FILE = """Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds
2027-01-04 18:00:00,Legs,1h,Squat (Barbell),1,60.0,8,0,0
2027-01-04 18:00:00,Legs,1h,Tyre Drag,1,40.0,8,0,0"""


def build_food_file(*rows):
    return "\n".join([FOOD_HEADER, *rows])


def build_cycle_file(bleeding_by_date):
    rows = [f"{day},,{bleeding},false," for day, bleeding in bleeding_by_date.items()]
    return "\n".join(["date,temperature.value,bleeding.value,bleeding.exclude,note.value", *rows])


async def send_file(client, content, path="/imports", headers=None, **fields):
    """`content` is text, bytes or the `dict` of a JSON document."""
    body = json.dumps(content) if isinstance(content, dict) else content
    form = {"timezone": "UTC", **fields}
    return await client.post(path, data=form, files={"file": ("export", body)}, headers=headers)


async def import_file(client, content, **fields):
    return (await send_file(client, content, **fields)).raise_for_status().json()


async def preview_file(client, content, **fields):
    return await import_file(client, content, path="/imports/preview", **fields)


async def undo_import(client, result):
    return (await client.delete(f"/imports/{result['id']}")).raise_for_status().json()
