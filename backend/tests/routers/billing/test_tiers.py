from app.domain.billing.subscriptions import TIER_BY_PRODUCT_ID
from tests.contract import load_contract_cases


async def test_tiers_are_listed_in_ascending_order_with_their_limits(client):
    tiers = await client.get_json("/billing/tiers")

    limits = [(tier["tier"], tier["dailyAiLimit"]) for tier in tiers]
    assert limits == [("basic", 15), ("pro", 60), ("promax", 200)]


async def test_only_pro_max_lists_features(client):
    tiers = await client.get_json("/billing/tiers")

    assert [tier["tier"] for tier in tiers if tier["features"]] == ["promax"]


def test_product_ids_are_those_that_the_app_sells():
    product_ids = {tier: product_id for product_id, tier in TIER_BY_PRODUCT_ID.items()}

    assert product_ids == load_contract_cases("store-products")
