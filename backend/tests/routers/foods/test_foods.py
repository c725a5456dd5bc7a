async def test_food_has_nutrition_per_100_grams_and_portions(client):
    foods = await client.get_json("/foods", query="egg")

    assert foods[0] == {
        "id": "egg",
        "name": "Egg",
        "kcalPer100g": 155,
        "proteinPer100g": 12.58,
        "carbsPer100g": 1.12,
        "fatPer100g": 10.61,
        "sugarPer100g": 1.12,
        "fiberPer100g": 0,
        "sodiumPer100g": 124,
        "portions": [{"label": "1 piece", "grams": 50}],
        "isApproximate": False,
        "product": None,
    }


async def test_match_of_a_misspelled_query_is_approximate(client):
    food = (await client.get_json("/foods", query="brocolli"))[0]

    assert (food["id"], food["isApproximate"]) == ("broccoli", True)


async def test_names_say_cooked_or_raw(client):
    foods = await client.get_json("/foods", query="chicken breast")

    assert [food["name"] for food in foods[:2]] == ["Chicken breast, cooked", "Chicken breast, raw"]


async def test_food_in_two_tables_is_listed_once(client):
    foods = await client.get_json("/foods", query="olive oil")

    assert [food["id"] for food in foods if food["name"] == "Olive oil"] == ["olive_oil"]


async def test_names_follow_the_account_locale(create_client):
    client = await create_client(locale="ko")

    food = (await client.get_json("/foods", query="bibimbap"))[0]

    assert (food["name"], food["portions"][0]["label"]) == ("비빔밥", "1그릇")


async def test_locale_parameter_overrides_the_account_locale(client):
    assert (await client.get_json("/foods", query="egg", locale="es"))[0]["name"] == "Huevo"


async def test_oversized_query_is_rejected(client):
    response = await client.get("/foods", params={"query": "a" * 201})

    assert response.json()["code"] == "validation_failed"


async def test_search_requires_a_session(anonymous_client):
    assert (await anonymous_client.get("/foods?query=egg")).status_code == 401


async def test_portions_are_listed_by_food_id(client):
    portions = await client.get_json("/foods/portions", foodId="egg")

    assert portions == [{"label": "1 piece", "grams": 50}]


async def test_unknown_food_id_has_no_portions(client):
    assert await client.get_json("/foods/portions", foodId="no_such_food") == []
