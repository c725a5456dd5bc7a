import gzip

import psycopg
import pytest

from app.services.products.open_food_facts import SkipReason, parse_export
from scripts.load_products import main
from tests.product_export import build_export_lines


@pytest.fixture
def run_command(settings, tmp_path, monkeypatch):
    def run_command(content, file_name="products.csv"):
        path = tmp_path / file_name
        path.write_bytes(content)
        monkeypatch.setenv("DATABASE_URL", settings.database_url)
        monkeypatch.setattr("sys.argv", ["load_products", str(path)])
        main()

    return run_command


def encode_export(*rows):
    return "".join(build_export_lines(*rows)).encode()


def list_stored_names(settings):
    with psycopg.connect(settings.database_url) as connection:
        return [name for (name,) in connection.execute("SELECT name FROM products")]


def test_gzip_file_is_loaded(run_command, settings):
    run_command(gzip.compress(encode_export({})), "products.csv.gz")

    assert list_stored_names(settings) == ["Peanut protein bar"]


def test_second_run_updates_a_product(run_command, settings):
    run_command(encode_export({}))

    run_command(encode_export({"product_name": "Renamed"}))

    assert list_stored_names(settings) == ["Renamed"]


def test_two_forms_of_one_barcode_are_one_product(run_command, settings):
    run_command(encode_export({}, {"code": "04252614", "product_name": "Last"}))

    assert list_stored_names(settings) == ["Last"]


def test_quote_nul_and_long_cell_do_not_break_a_row(run_command, settings):
    run_command(encode_export({"product_name": '"Big\0 bar', "ingredients_text": "a\r" * 200_000}))

    assert list_stored_names(settings) == ['"Big bar']


def test_skipped_rows_are_counted_by_reason(run_command, capsys):
    run_command(encode_export({}, {"code": "1"}, {"code": "2"}))

    lines = capsys.readouterr().out.splitlines()
    assert lines[:2] == ["Loaded 1 rows and skipped 2.", "          2  invalid barcode"]


def test_progress_is_printed(run_command, capsys):
    run_command(encode_export({}))

    assert capsys.readouterr().err == "100%  1 loaded, 0 skipped\n"


def test_other_file_format_is_rejected(run_command):
    with pytest.raises(SystemExit, match="header lacks code"):
        run_command(b"code,product_name\n")


def test_truncated_download_is_reported(run_command):
    with pytest.raises(SystemExit, match="Cannot read"):
        run_command(gzip.compress(encode_export({}))[:-20], "products.csv.gz")


def test_energy_falls_back_to_kilojoules():
    [product] = parse_export(build_export_lines({"energy-kcal_100g": "", "energy_100g": "1673.6"}))

    assert product["kcal"] == 400


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ({"brands": "extra\tcell"}, SkipReason.MALFORMED_ROW),
        ({"code": "042100005265"}, SkipReason.INVALID_BARCODE),
        ({"product_name": " "}, SkipReason.MISSING_NAME),
        ({"fat_100g": ""}, SkipReason.MISSING_NUTRITION),
        ({"fat_100g": "nan"}, SkipReason.MISSING_NUTRITION),
        ({"fat_100g": "-1"}, SkipReason.IMPLAUSIBLE_NUTRITION),
        ({"energy-kcal_100g": "1674"}, SkipReason.IMPLAUSIBLE_NUTRITION),
        ({"energy-kcal_100g": "800"}, SkipReason.IMPLAUSIBLE_NUTRITION),
        ({"energy-kcal_100g": "0"}, SkipReason.IMPLAUSIBLE_NUTRITION),
        ({"carbohydrates_100g": "90"}, SkipReason.IMPLAUSIBLE_NUTRITION),
        ({"sodium_100g": "300"}, SkipReason.IMPLAUSIBLE_NUTRITION),
    ],
)
def test_bad_row_is_skipped(row, expected_reason):
    assert list(parse_export(build_export_lines(row))) == [expected_reason]
