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


def apply_moves(moves, tables):
    for move in moves:
        move(tables)
    return tables
