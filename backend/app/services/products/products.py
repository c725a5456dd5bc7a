"""Finds packaged foods by barcode, or by name and brand."""

from typing import Any

from sqlalchemy import RowMapping, Select, TextClause, bindparam, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from app.domain.errors import AppError, ErrorCode
from app.domain.foods.barcodes import normalize_barcode
from app.domain.foods.labels import LabelBasis
from app.domain.foods.nutrition import Nutrition
from app.domain.foods.product_terms import build_query_terms
from app.models.products import IS_NOT_POPULAR, IS_POPULAR, Product
from app.schemas.products import ProductRead
from app.schemas.saved_foods import FoodLabelRead

MAX_RESULT_COUNT = 10
MAX_CANDIDATE_COUNT = 200
"""Only this many matches are ranked, so that a common word costs no more than a rare one."""

_COLUMNS = [column for column in Product.__table__.c if column.name != "search_terms"]


def _select_best_matches(popularity_filter: TextClause) -> Select[Any]:
    # Without the subquery and MATERIALIZED, the planner estimates that a table scan soon fills the
    # limit, and reads the whole table for two common words that never occur together.
    terms = select(bindparam("terms", type_=Product.search_terms.type)).scalar_subquery()
    matches = (
        select(*_COLUMNS)
        .where(popularity_filter, Product.search_terms.contains(terms))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    candidates = select(matches).limit(MAX_CANDIDATE_COUNT).subquery()
    return (
        select(candidates)
        .order_by(candidates.c.scan_count.desc(), func.length(candidates.c.name))
        .limit(MAX_RESULT_COUNT)
    )


_LOOKUP_QUERY = select(*_COLUMNS).where(Product.barcode == bindparam("barcode"))
# PostgreSQL skips the second part when the first fills the limit.
_SEARCH_QUERY = union_all(
    _select_best_matches(IS_POPULAR), _select_best_matches(IS_NOT_POPULAR)
).limit(MAX_RESULT_COUNT)


async def get_product(session: AsyncSession, barcode: str) -> ProductRead:
    barcode = normalize_barcode(barcode)
    row = (await session.execute(_LOOKUP_QUERY, {"barcode": barcode})).mappings().first()
    if row is None:
        raise AppError(ErrorCode.NOT_FOUND, f"No Product has barcode {barcode}.")
    return _describe_product(row)


async def search_products(session: AsyncSession, query: str) -> list[ProductRead]:
    terms = build_query_terms(query)
    if not terms:
        return []
    result = await session.execute(_SEARCH_QUERY, {"terms": terms})
    return [_describe_product(row) for row in result.mappings()]


def _describe_product(row: RowMapping) -> ProductRead:
    label = FoodLabelRead(
        basis=LabelBasis.PER_100G,
        serving_grams=row["serving_grams"],
        **{field: row[field] for field in Nutrition._fields},
    )
    return ProductRead(barcode=row["barcode"], name=row["name"], brand=row["brand"], label=label)
