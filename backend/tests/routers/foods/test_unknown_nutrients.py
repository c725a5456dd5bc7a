async def test_meal_without_sugar_stores_it_as_unknown(client):
    meal = (await client.put_entry("meals", description="Cake", kcal=400)).json()

    assert (meal["sugarG"], meal["items"][0]["sugarG"]) == (None, None)


async def test_stated_zero_sugar_stays_zero(client):
    meal = (await client.put_entry("meals", description="Egg", kcal=78, sugarG=0)).json()

    assert (meal["sugarG"], meal["items"][0]["sugarG"]) == (0, 0)
