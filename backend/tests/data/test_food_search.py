import csv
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


@pytest.mark.parametrize("name", ["banana bread pudding", "banan", "rice paper roll"])
def test_lookup_by_name_accepts_no_partial_match(name):
    assert not load_food_catalog().list_strong_matches(name, Locale.EN)
