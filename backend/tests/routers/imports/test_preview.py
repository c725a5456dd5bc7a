from tests.import_requests import (
    FOOD_FILE,
    OATS_ROW,
    build_food_file,
    preview_file,
)


async def test_preview_describes_the_file(client):
    preview = await preview_file(client, FOOD_FILE)

    assert preview["source"] == "cronometer"
    assert preview["counts"] == {"meals": 2}
    assert (preview["firstDate"], preview["lastDate"]) == ("2027-01-04", "2027-01-05")
    assert [meal["description"] for meal in preview["samples"]["meals"]] == ["Oats", "Pear"]


async def test_percent_encoded_file_name_is_decoded(client):
    files = {"file": ("My%20%EC%8B%9D%EB%8B%A8.csv", build_food_file(OATS_ROW, "not a date,,,Tea"))}

    response = await client.post("/imports/preview", data={"timezone": "UTC"}, files=files)

    assert response.json()["skippedRows"][0]["file"] == "My 식단.csv"


async def test_preview_stores_nothing(client):
    await preview_file(client, FOOD_FILE)

    assert await client.list_records("meals") == []
    assert await client.get_json("/imports") == []


async def test_skipped_rows_have_their_line_and_reason(client):
    content = build_food_file("someday,,Lunch,Soup,1,200,,,", "2027-02-01,,Lunch,Soup,1,200,,,")

    preview = await preview_file(client, content)

    assert [(row["line"], row["reason"]) for row in preview["skippedRows"]] == [
        (2, "invalid_date"),
        (3, "future_date"),
    ]
