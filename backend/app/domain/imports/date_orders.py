"""Decides whether 1/5/2027 is in January or in May."""

import re
from dataclasses import dataclass, field
from itertools import groupby

from app.domain.imports.dates import MAX_DATE_LENGTH, list_date_orders
from app.domain.imports.errors import FileErrorReason, ImportFileError
from app.domain.imports.layouts import Layout
from app.domain.imports.options import DateOrder
from app.domain.imports.table import Table

SHORT_YEAR_FIRST_DATE = re.compile(r"(\d\d) ?[./-] ?(?:0?[1-9]|1[0-2]) ?[./-] ?(\d\d?)(?!\d)")


@dataclass
class DateEvidence:
    orders: set[DateOrder] = field(default_factory=set)
    """The orders that at least one date requires."""
    example: str = ""
    """A date that depends on the order, and an ambiguous one if there is any."""
    year_first_example: str = ""
    """A date such as 27.01.05, if the first number of such dates varies less than the last."""


def assign_date_orders(tables: list[tuple[Layout, Table]], answer: DateOrder | None) -> None:
    """Use a table's own dates, then `answer`, the other tables' dates and the source's default."""
    evidence_by_table = [_collect_evidence(table, layout.columns[0]) for layout, table in tables]
    upload_orders = {order for evidence in evidence_by_table for order in evidence.orders}
    for (layout, table), evidence in zip(tables, evidence_by_table, strict=True):
        if evidence.year_first_example:
            table.date_order = answer
        elif len(evidence.orders) == 1:
            [table.date_order] = evidence.orders
        elif answer:
            table.date_order = answer
        elif len(upload_orders) == 1:
            [table.date_order] = upload_orders
        elif not upload_orders:
            table.date_order = layout.default_date_order
        example = evidence.year_first_example or evidence.example
        if table.date_order is None and example:
            message = f"{table.file.name} needs dateOrder to read {example!r}."
            raise ImportFileError(FileErrorReason.DATE_ORDER_REQUIRED, message, example)


def _collect_evidence(table: Table, column: str) -> DateEvidence:
    evidence = DateEvidence()
    short_dates: set[tuple[str, str]] = set()
    short_example = ""
    for text, _ in groupby(row.read_text(column)[:MAX_DATE_LENGTH] for row in table.read_rows()):
        if match := SHORT_YEAR_FIRST_DATE.match(text):
            short_dates.add((match[1], match[2]))
            short_example = text
        orders = list_date_orders(text)
        if len(orders) == 1:
            evidence.orders.update(orders)
            evidence.example = evidence.example or text
        elif orders:
            evidence.example = text
    if len({first for first, _ in short_dates}) < len({last for _, last in short_dates}):
        evidence.year_first_example = short_example
    return evidence
