"""Every deliberate change to data that the first release stored.

A new table, column or field needs no entry. A migration that renames, moves or rewrites released
values adds a function to each list that it affects. The function receives the released rows as
`{name: [row, ...]}` and edits them in place into what is expected today:

    def rename_water_time(tables):
        for row in tables["water_entries"]:
            row["drunk_at"] = row.pop("at")
"""

DATABASE_MOVES = []
"""Rows by table name, with column names as keys."""

API_MOVES = []
"""One account's records by collection, as `GET /sync` returns them."""

EXPORT_MOVES = []
"""The `tables` of `haru.json`."""


def scale_queued_items_to_totals(tables):
    """The queued 700 kcal meal has 540 kcal of items. Its totals stay, and its items scale."""
    [meal] = [row for row in tables["records"] if row.get("description") == "Pancakes for dinner"]
    pancakes, latte = meal["items"]
    meal["items"] = [
        pancakes | {"kcal": 700 * (350 / 540), "proteinG": 22, "nutritionSource": "adjusted"},
        latte | {"kcal": 700 * (190 / 540), "nutritionSource": "adjusted"},
    ]


QUEUE_MOVES = [scale_queued_items_to_totals]
"""The bodies of the queued writes, as `records`."""


def apply_moves(moves, tables):
    for move in moves:
        move(tables)
    return tables
