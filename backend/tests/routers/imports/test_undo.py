from tests.import_requests import OATS_ROW, PEAR_ROW, build_food_file, import_file, undo_import

FOOD_FILE = build_food_file(OATS_ROW, PEAR_ROW)


async def list_meal_names(client):
    return sorted(meal["description"] for meal in await client.list_records("meals"))


async def claim_first_day_badge(client):
    (await client.post("/badges/claims", json={"names": ["first_day"]})).raise_for_status()


async def list_claimed_badge_dates(client):
    return [badge["earnedOn"] for badge in await client.get_json("/badges") if badge["isClaimed"]]


async def test_undo_removes_only_the_records_of_that_import(client):
    await client.put_entry("meals", description="Toast")
    await import_file(client, build_food_file(OATS_ROW))
    later_import = await import_file(client, FOOD_FILE)

    assert await undo_import(client, later_import) == {"removedCount": 1, "keptCount": 0}
    assert await list_meal_names(client) == ["Oats", "Toast"]


async def test_undo_keeps_a_record_that_the_user_edited(client, clock):
    result = await import_file(client, FOOD_FILE)
    [meal, _] = await client.list_records("meals")
    clock.advance_time(minutes=1)
    await client.put_entry("meals", meal["id"], description="Porridge")

    assert await undo_import(client, result) == {"removedCount": 1, "keptCount": 1}
    assert await list_meal_names(client) == ["Porridge"]


async def test_undo_removes_a_badge_that_only_the_import_earned(client):
    result = await import_file(client, FOOD_FILE)
    await claim_first_day_badge(client)

    await undo_import(client, result)

    assert await list_claimed_badge_dates(client) == []


async def test_undo_keeps_a_badge_that_the_users_own_records_earn(client):
    result = await import_file(client, FOOD_FILE)
    await claim_first_day_badge(client)
    await client.put_entry("meals")

    await undo_import(client, result)

    assert await list_claimed_badge_dates(client) == ["2027-01-10"]


async def test_undone_import_leaves_the_list(client):
    await undo_import(client, await import_file(client, FOOD_FILE))

    assert await client.get_json("/imports") == []


async def test_import_after_an_undo_adds_every_record_again(client):
    result = await import_file(client, FOOD_FILE)
    [meal, _] = await client.list_records("meals")
    await client.delete(f"/entries/meals/{meal['id']}")
    await undo_import(client, result)

    await import_file(client, FOOD_FILE)

    assert await list_meal_names(client) == ["Oats", "Pear"]


async def test_repeated_undo_leaves_a_later_import_of_the_same_file(client):
    first_import = await import_file(client, FOOD_FILE)
    await undo_import(client, first_import)
    await import_file(client, FOOD_FILE)

    assert await undo_import(client, first_import) == {"removedCount": 0, "keptCount": 0}


async def test_other_device_gets_a_snapshot_after_an_undo(client):
    result = await import_file(client, FOOD_FILE)
    cursor = (await client.get_json("/sync"))["cursor"]
    await undo_import(client, result)

    page = await client.get_json("/sync", cursor=cursor)

    assert (page["isSnapshot"], page["records"]["meals"]) == (True, [])


async def test_another_user_cannot_undo_an_import(client, create_client):
    result = await import_file(client, FOOD_FILE)

    response = await (await create_client()).delete(f"/imports/{result['id']}")

    assert response.status_code == 404


async def test_undo_keeps_the_same_rows_of_another_account(client, create_client):
    other_client = await create_client()
    await import_file(other_client, FOOD_FILE)

    await undo_import(client, await import_file(client, FOOD_FILE))

    assert len(await other_client.list_records("meals")) == 2
