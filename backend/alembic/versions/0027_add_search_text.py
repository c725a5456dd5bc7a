"""Add the folded text that entry search scans."""

import sqlalchemy as sa
from alembic import op

revision = "0027"
down_revision = "0026"

KATAKANA = "".join(map(chr, range(0x30A1, 0x30F7)))
HIRAGANA = "".join(map(chr, range(0x3041, 0x3097)))
IGNORED_CHARACTERS = r"""[][",''\\\u2018\u2019\u201c\u201d\u0300-\u036f-]"""
# ASCII text skips the Unicode steps, which take most of the time.
CREATE_FUNCTION = f"""
CREATE FUNCTION fold_search_text(source text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
BEGIN
    IF octet_length(source) = length(source) THEN
        RETURN regexp_replace(lower(source), '{IGNORED_CHARACTERS}', '', 'g');
    END IF;
    source := regexp_replace(lower(normalize(source, NFKD)), '{IGNORED_CHARACTERS}', '', 'g');
    source := translate(normalize(source, NFC), '{KATAKANA}', '{HIRAGANA}');
    RETURN regexp_replace(source, '(?<=[^ -~]) ', '', 'g');
END
$$
"""
TEXT_SQL_BY_TABLE = {
    "meal_entries": (
        "description || ' ' || coalesce(jsonb_path_query_array(items, '$[*].name')::text, '')"
    ),
    "workout_entries": (
        "activity || ' ' || coalesce(jsonb_path_query_array(exercises, '$[*].name')::text, '')"
    ),
    "mood_days": "note",
    "cycle_entries": "note",
}


def upgrade() -> None:
    op.execute(CREATE_FUNCTION)
    for table_name, text_sql in TEXT_SQL_BY_TABLE.items():
        computed = sa.Computed(f"fold_search_text({text_sql})", persisted=True)
        op.add_column(table_name, sa.Column("search_text", sa.Text(), computed))


def downgrade() -> None:
    for table_name in TEXT_SQL_BY_TABLE:
        op.drop_column(table_name, "search_text")
    op.execute("DROP FUNCTION fold_search_text")
