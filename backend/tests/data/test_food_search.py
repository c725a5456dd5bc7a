import csv
import re
from pathlib import Path

import pytest
from hypothesis import given, settings, strategies

from app.data.foods import load_food_catalog
from app.domain.limits import MAX_NAME_LENGTH
from app.domain.preferences import Locale


def read_everyday_queries():
    """The queries and their expected foods are model-written."""
    with Path(__file__).with_name("everyday_queries.csv").open(encoding="utf-8") as file:
        return list(csv.DictReader(file))


def search_foods(query, locale=Locale.EN):
    return load_food_catalog().search_foods(query, locale, limit=5).foods


@pytest.mark.parametrize("case", read_everyday_queries(), ids=lambda case: case["query"])
def test_everyday_query_puts_the_expected_food_first(case):
    foods = search_foods(case["query"], Locale(case["locale"]))

    assert foods[0].id in case["expected_ids"].split("|")


@pytest.mark.parametrize(
    ("locale", "query", "expected_id"),
    [
        (Locale.EN, "ghee", "ghee"),
        (Locale.EN, "polenta", "polenta"),
        (Locale.EN, "paneer", "paneer"),
        (Locale.KO, "부추무침", "seasoned_chives"),
    ],
)
def test_less_common_food_is_found(locale, query, expected_id):
    assert search_foods(query, locale)[0].id == expected_id


@pytest.mark.parametrize("query", ["1% milk", "milk 1 %", "1 percent milk", "１％ milk"])
def test_percentage_decides_the_match(query):
    assert search_foods(query)[0].id == "1_percent_milk"


@pytest.mark.parametrize("query", ["canned tomatoes", "canned chicken"])
def test_canned_ingredient_ranks_above_its_soup(query):
    assert "soup" not in search_foods(query)[0].get_name(Locale.EN).lower()


@pytest.mark.parametrize(
    ("locale", "query"),
    [
        (Locale.ES, "chocolate 90% cacao"),
        (Locale.KO, "카카오 99% 초콜릿"),
        (Locale.JA, "チョコレート カカオ86%"),
    ],
)
def test_high_cocoa_percentage_matches_extra_dark_chocolate(locale, query):
    assert search_foods(query, locale)[0].id == "extra_dark_chocolate"


def test_lean_ratio_is_a_percentage():
    assert "93% lean" in search_foods("93/7 ground beef")[0].get_name(Locale.EN)


@pytest.mark.parametrize("query", ["2 bananas", "200g banana"])
def test_quantity_does_not_decide_the_match(query):
    assert search_foods(query)[0].id == "banana"


@pytest.mark.parametrize(
    ("locale", "query", "expected_id"),
    [
        (Locale.EN, "non-alcoholic beer", "alcohol_free_beer"),
        (Locale.EN, "cola no sugar", "diet_cola"),
        (Locale.ES, "cerveza sin alcohol", "alcohol_free_beer"),
        (Locale.ES, "cerveza 0,0", "alcohol_free_beer"),
        (Locale.KO, "논알콜 맥주", "alcohol_free_beer"),
        (Locale.JA, "ノンアルビール", "alcohol_free_beer"),
        (Locale.KO, "콜라 제로", "diet_cola"),
        (Locale.JA, "脂肪ゼロヨーグルト", "nonfat_yogurt"),
        (Locale.JA, "鶏もも肉 皮無し", "skinless_chicken_thigh"),
        (Locale.JA, "しょうゆ 減塩", "reduced_salt_soy_sauce"),
    ],
)
def test_qualifier_decides_the_match(locale, query, expected_id):
    assert search_foods(query, locale)[0].id == expected_id


@pytest.mark.parametrize(
    ("locale", "query", "expected_id"),
    [
        (Locale.EN, "basmati rice", "white_rice"),
        (Locale.EN, "basmati rice dry", "uncooked_rice"),
        (Locale.EN, "steamed spinach", "cooked_spinach"),
        (Locale.ES, "lentejas crudas", "dry_lentils"),
        (Locale.KO, "생새우", "raw_shrimp"),
        (Locale.KO, "말린 표고버섯", "dry_shiitake"),
        (Locale.KO, "냉동 새우", "raw_shrimp"),
        (Locale.KO, "소면 건면", "dry_somen"),
        (Locale.JA, "ゆでキャベツ", "cooked_cabbage"),
        (Locale.JA, "干ししいたけ", "dry_shiitake"),
    ],
)
def test_state_decides_the_match(locale, query, expected_id):
    assert search_foods(query, locale)[0].id == expected_id


@pytest.mark.parametrize(
    ("locale", "query", "expected_id"),
    [
        (Locale.ES, "pescado con papas fritas", "fish_and_chips"),
        (Locale.KO, "부추계란볶음", "egg_with_chives"),
        (Locale.KO, "말린 살구", "dried_apricots"),
        (Locale.KO, "참치 통조림", "canned_tuna"),
        (Locale.JA, "鯖の竜田揚", "mackerel_tatsuta"),
        (Locale.JA, "みかんの缶詰", "canned_mandarins"),
    ],
)
def test_spelling_variant_is_a_strong_match(locale, query, expected_id):
    result = load_food_catalog().search_foods(query, locale, limit=1)

    assert (result.foods[0].id, result.is_approximate) == (expected_id, False)


def test_name_with_an_extra_inner_word_ranks_above_its_head_noun():
    assert search_foods("pumpkin ginger soup")[0].id == "pumpkin_soup"


def test_query_of_known_words_is_not_a_misspelling():
    assert search_foods("fig salad")[0].id == "green_salad"


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [
        ("canned beans", "canned_beans"),
        ("kidney beans canned", "canned_kidney_beans"),
        ("greek yogurt 0%", "nonfat_greek_yogurt"),
    ],
)
def test_product_form_decides_the_match(query, expected_id):
    assert search_foods(query)[0].id == expected_id


def test_korean_measure_does_not_decide_the_match():
    result = load_food_catalog().search_foods("두유 한 잔", Locale.KO, limit=1)

    assert (result.foods[0].id, result.is_approximate) == ("soy_milk", False)


def test_dry_does_not_match_the_fresh_food():
    assert "mango" not in [food.id for food in search_foods("dry mango")]


@pytest.mark.parametrize("query", ["eggnog", "gravy", "herring", "stuffing"])
def test_prepared_food_ranks_above_its_powder_mix_oil_or_baby_food(query):
    name = search_foods(query)[0].get_name(Locale.EN)

    assert not re.search(r"powder|mix\b|oil\b|baby", name, re.IGNORECASE)


def test_scattered_words_do_not_match_a_branded_food():
    names = [food.get_name(Locale.EN) for food in search_foods("chicken and stars")]

    assert [name for name in names if "DENNY'S" in name] == []


@pytest.mark.parametrize("query", ["dennys nuggets", "denn nuggets"])
def test_query_that_names_the_brand_matches_its_food(query):
    assert search_foods(query)[0].get_name(Locale.EN).startswith("DENNY'S")


def test_adjacent_words_match_a_branded_food():
    assert search_foods("double crunch shrimp")[0].get_name(Locale.EN).startswith("APPLEBEE'S")


def test_unknown_cake_is_approximate_and_names_no_other_flavor():
    result = load_food_catalog().search_foods("pistachio cake", Locale.EN, limit=1)

    assert (result.foods[0].id, result.is_approximate) == ("cake", True)


def test_usda_cake_ranks_above_a_rice_cake_of_the_same_flavor():
    assert search_foods("pumpkin cake")[0].get_name(Locale.EN) == "Cake or cupcake, pumpkin"


@pytest.mark.parametrize(
    ("locale", "query", "expected_id"),
    [
        (Locale.ES, "boquerones", "raw_anchovies"),
        (Locale.KO, "주꾸미", "baby_octopus"),
        (Locale.JA, "高野豆腐", "koya_tofu"),
    ],
)
def test_ingredient_ranks_above_its_seasoned_dish(locale, query, expected_id):
    assert search_foods(query, locale)[0].id == expected_id


def test_cooked_legume_ranks_above_the_dry_one():
    assert "raw" not in search_foods("great northern beans")[0].get_name(Locale.EN)


def test_plain_usda_food_ranks_above_a_dish_that_contains_it():
    assert "porridge" not in search_foods("abalone")[0].get_name(Locale.EN)


def test_food_named_inside_a_longer_query_is_approximate():
    result = load_food_catalog().search_foods("grandma's lasagna", Locale.EN, limit=5)

    assert (result.foods[0].id, result.is_approximate) == ("lasagna", True)


@pytest.mark.parametrize(
    ("locale", "expected_id"), [(Locale.EN, "canned_tuna"), (Locale.ES, "prickly_pear")]
)
def test_locale_decides_between_homonyms(locale, expected_id):
    assert search_foods("tuna", locale)[0].id == expected_id


def test_query_in_another_language_matches():
    assert search_foods("김치찌", Locale.ES)[0].id == "kimchi_stew"


def test_unfinished_hangul_syllable_matches():
    assert search_foods("비빔바", Locale.KO)[0].id == "bibimbap"


def test_food_without_an_everyday_name_is_found_by_its_usda_description():
    assert search_foods("rice flour")[0].get_name(Locale.EN).startswith("Rice flour")


@pytest.mark.parametrize("query", ["", "   ", "%_'", "🍚", "xqzvkj"])
def test_query_that_names_no_food_has_no_results(query):
    assert search_foods(query) == []


@settings(deadline=None)
@given(strategies.text(max_size=MAX_NAME_LENGTH))
def test_any_text_gives_distinct_foods_within_the_limit(query):
    foods = search_foods(query)

    assert len(set(foods)) == len(foods) <= 5


@pytest.mark.parametrize("name", ["banana bread pudding", "banan", "rice paper chips"])
def test_lookup_by_name_accepts_no_partial_match(name):
    assert not load_food_catalog().list_strong_matches(name, Locale.EN)
