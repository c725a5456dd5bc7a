from datetime import date, datetime

import pytest
from pydantic import TypeAdapter
from pydantic.alias_generators import to_snake
from sqlalchemy import delete, update

from app.models.users import User
from app.services.stats.day_totals import list_day_totals
from app.services.stats.logged_days import find_first_counted_date
from app.services.sync.collections import MODELS_BY_COLLECTION
from tests.contract import load_contract_cases
from tests.sample_records import create_sample_records

CONTRACT = load_contract_cases("logged-days")
START_DATE = date.fromisoformat(CONTRACT["startDate"])
TODAY = date.fromisoformat(CONTRACT["today"])


def parse_columns(model, fields):
    values = {to_snake(name): value for name, value in fields.items()}
    return {
        name: TypeAdapter(getattr(model, name).type.python_type | None).validate_python(value)
        for name, value in values.items()
    }


@pytest.fixture(params=CONTRACT["cases"], ids=lambda case: case["name"])
def case(request):
    return request.param


@pytest.fixture
async def user_id(case, create_client, open_context):
    """A user whose only records are the sample records that `case` names, with its fields."""
    client = await create_client(tier="promax")
    await create_sample_records(client, open_context)
    fields_by_collection = {item["collection"]: item["fields"] for item in case["records"]}
    async with open_context(client.user_id) as context:
        sign_up_at = datetime.fromisoformat(CONTRACT["signUpAt"])
        statements = [update(User).filter_by(id=client.user_id).values(created_at=sign_up_at)]
        for collection, model in MODELS_BY_COLLECTION.items():
            fields = fields_by_collection.get(collection)
            change = update(model).values(parse_columns(model, fields)) if fields else delete(model)
            statements.append(change.filter_by(user_id=client.user_id))
        for statement in statements:
            await context.session.execute(statement)
    return client.user_id


async def test_logged_dates(case, user_id, open_context):
    async with open_context(user_id) as context:
        days = await list_day_totals(context, START_DATE, TODAY)

    assert [str(day.date) for day in days if day.is_logged] == case["loggedDates"]


async def test_first_counted_date(case, user_id, open_context):
    async with open_context(user_id) as context:
        days = await list_day_totals(context, START_DATE, TODAY)
        first_date = await find_first_counted_date(context, START_DATE, days, date.min)

    assert str(first_date) == case["firstCountedDate"]
