from hypothesis import given, settings
from hypothesis import strategies as st

from app.domain.imports.errors import ImportFileError
from app.domain.imports.records import ParsedRow
from app.domain.imports.validation import is_record_in_range
from tests.domain.imports.samples import ALL_SAMPLES, build_zip, open_sample

FUZZ_SETTINGS = settings(max_examples=300, derandomize=True, deadline=None, database=None)
SAMPLE_FILES = st.sampled_from([sample.encode() for sample in ALL_SAMPLES])
SAMPLE_ARCHIVE = build_zip({f"{index}.csv": text for index, text in enumerate(ALL_SAMPLES[-4:])})
TOKENS = ['"', ",", ";", "\n", "\r", "\0", "-", ".", "/", ":", "²", "٣", "e99", "9" * 40, "[", "{"]
INSERTIONS = st.one_of(
    st.sampled_from(TOKENS).map(str.encode),
    st.integers().map(lambda number: str(number).encode()),
    st.text(max_size=6).map(str.encode),
    st.binary(max_size=4),
)


@st.composite
def mutate_file(draw, originals):
    content = draw(originals)
    for _ in range(draw(st.integers(1, 4))):
        # Counted from the end, because Hypothesis prefers small values and the header is first.
        start = len(content) - draw(st.integers(0, len(content)))
        end = start + draw(st.integers(0, 6))
        content = content[:start] + draw(INSERTIONS) + content[end:]
    return content


def assert_valid_or_rejected(content):
    try:
        rows = list(open_sample(content, weight_unit="lb", date_order="dmy").rows)
    except ImportFileError:
        return
    parsed_rows = [row for row in rows if isinstance(row, ParsedRow)]
    assert len({row.key for row in parsed_rows}) == len(parsed_rows)
    assert all(is_record_in_range(row.record) for row in parsed_rows)
    assert all("\0" not in getattr(row.record, "name", "") for row in parsed_rows)


@FUZZ_SETTINGS
@given(mutate_file(SAMPLE_FILES))
def test_corrupted_file_gives_valid_records_or_a_typed_error(content):
    assert_valid_or_rejected(content)


@FUZZ_SETTINGS
@given(mutate_file(st.just(SAMPLE_ARCHIVE)))
def test_corrupted_archive_gives_valid_records_or_a_typed_error(content):
    assert_valid_or_rejected(content)
