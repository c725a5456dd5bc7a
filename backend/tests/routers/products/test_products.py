import pytest

from app.domain.foods.barcodes import compute_check_digit
from app.services.products.open_food_facts import parse_export
from app.services.products.product_loader import load_products
from tests.product_export import build_export_lines


@pytest.fixture
def store_products(settings):
    return lambda *rows: load_products(
        settings.database_url, parse_export(build_export_lines(*rows))
    )


def build_barcode(index):
    payload = f"2{index:011}"
    return payload + compute_check_digit(payload)


async def search_product_names(client, query):
    foods = await client.get_json("/foods", query=query)
    return [food["name"] for food in foods if food["product"]]


async def test_product_has_a_label_per_100_grams(client, store_products):
    store_products({})

    assert await client.get_json("/products/042100005264") == {
        "barcode": "0042100005264",
        "name": "Peanut protein bar",
        "brand": "Trailhop",
        "label": {
            "basis": "per_100g",
            "servingGrams": 50,
            "servingName": None,
            "kcal": 400,
            "proteinG": 30,
            "carbsG": 36,
            "fatG": 15,
            "sugarG": 8,
            "fiberG": None,
            "sodiumMg": 300,
        },
    }


@pytest.mark.parametrize("barcode", ["04252614", "0042100005264", "０４２５ ２６１４"])
async def test_every_form_of_a_barcode_finds_the_product(client, store_products, barcode):
    store_products({})

    assert (await client.get_json(f"/products/{barcode}"))["name"] == "Peanut protein bar"


async def test_unknown_barcode_is_not_found(client):
    assert (await client.get("/products/4006381333931")).status_code == 404


async def test_wrong_check_digit_names_the_field(client):
    response = await client.get("/products/4006381333932")

    assert (response.status_code, response.json()["parameters"]) == (422, {"field": "barcode"})


async def test_products_follow_the_generic_foods(client, store_products):
    store_products({"product_name": "Egg"})

    foods = await client.get_json("/foods", query="egg")

    assert (foods[0]["id"], foods[-1]["id"]) == ("egg", "product:0042100005264")


@pytest.mark.parametrize(
    ("brand", "name", "query"),
    [
        ("Trailhop", "Peanut protein bar", "TRAILHOP"),
        ("Trailhop", "Peanut protein bar", "bars of trailhop"),
        ("Trailhop", "Peanut protein bar", "peanut prot"),
        ("Trailhop", "Peanut protein bar", "peanut pr"),
        ("Trailhop", "Strawberries &amp; cream", "strawberry cream"),
        ("Doña Brisa", "Galletas de avena", "dona galleta"),
        ("하늘마루", "얼큰 버섯라면", "라면 하늘마루"),
        ("하늘마루", "얼큰 버섯라면", "하늘마루얼큰버섯"),
        ("하늘마루", "김치볶음밥", "김치 밥"),
        ("こもれび堂", "抹茶ミルクプリン", "ぷりん　抹茶"),
    ],
)
async def test_product_is_found_by_name_and_brand(client, store_products, brand, name, query):
    store_products({"brands": brand, "product_name": name})

    assert len(await search_product_names(client, query)) == 1


@pytest.mark.parametrize("query", ["peanut jam", "면라", "!", ""])
async def test_product_must_match_every_word(client, store_products, query):
    store_products({"product_name": "Peanut 라면"})

    assert await search_product_names(client, query) == []


async def test_search_returns_the_ten_most_scanned_products(client, store_products):
    store_products(
        *(
            {
                "code": build_barcode(count),
                "product_name": f"Bar {count}",
                "unique_scans_n": str(count),
            }
            for count in range(15)
        )
    )

    expected = [f"Bar {count}" for count in range(14, 4, -1)]
    assert await search_product_names(client, "bar") == expected


async def test_barcode_of_a_saved_food_is_normalized(client):
    label = {"basis": "per_100g", "kcal": 400}

    response = await client.put_record(
        "/saved-foods", kind="food", name="Bar", barcode="04252614", label=label
    )

    assert response.json()["barcode"] == "0042100005264"
