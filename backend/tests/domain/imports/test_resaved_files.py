import csv
import io
import re
from datetime import date, time

import pytest
from babel.dates import format_date

from app.domain.imports.dates import MONTH_LANGUAGES, parse_date_time
from app.domain.imports.errors import RowError
from app.domain.imports.numbers import NumberFormat, detect_number_format, parse_number
from tests.domain.imports import samples
from tests.domain.imports.samples import read_error, read_parsed_rows, read_records

FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")


def rewrite_csv(text, delimiter=",", convert_cell=str):
    buffer = io.StringIO()
    rows = ([convert_cell(cell) for cell in row] for row in csv.reader(io.StringIO(text)))
    csv.writer(buffer, delimiter=delimiter).writerows(rows)
    return buffer.getvalue()


def use_decimal_comma(cell):
    is_number = re.fullmatch(r"-?[\d.,]+", cell)
    return cell.translate(str.maketrans(".,", ",.")) if is_number else cell


def convert_header(text, convert):
    header, _, rows = text.partition("\n")
    return f"{convert(header)}\n{rows}"


VARIANTS = {
    "tabs": lambda text: rewrite_csv(text, "\t"),
    "decimal_commas": lambda text: rewrite_csv(text, ";", use_decimal_comma),
    "quoted_decimal_commas": lambda text: rewrite_csv(text, ",", use_decimal_comma),
    "utf8_bom": lambda text: text.encode("utf-8-sig"),
    "empty_rows": lambda text: convert_header(text, "\n{}\n,,,\n".format) + "\n , \n",
    "title": lambda text: f"My export,,\nCreated 2027-01-20,,\n\n{text}",
    "separator_line": lambda text: "sep=;\r\n" + rewrite_csv(text, ";"),
    "header_case": lambda text: convert_header(text, str.upper),
    "header_spacing": lambda text: convert_header(text, lambda line: line.replace(" ", "  ")),
    "dotted_dates": lambda text: re.sub(r"(\d{4})-(\d\d)-(\d\d)", r"\3.\2.\1", text),
    "us_dates": lambda text: re.sub(r"20(\d\d)-0?(\d+)-0?(\d+)", r"\2/\3/\1", text),
    "whole_numbers_with_point": lambda text: re.sub(r",(\d+)(?=,)", r",\1.0", text),
    "full_width_digits": lambda text: text.translate(FULL_WIDTH_DIGITS),
}


@pytest.mark.parametrize("variant", VARIANTS)
def test_variant_gives_the_records_and_keys_of_the_clean_file(variant):
    def read_results(content):
        return [(row.key, row.record) for row in read_parsed_rows(content, weight_unit="lb")]

    for sample in samples.COMMA_SAMPLES:
        assert read_results(VARIANTS[variant](sample)) == read_results(sample), sample


def test_translated_header_and_meal_name_are_recognized():
    [meal] = read_records("Fecha;Comida;Calorías;Proteínas (g)\n04.01.2027;Cena;1.200;35,5\n")

    assert (meal.meal_type, meal.kcal, meal.protein_g) == ("dinner", 1200, 35.5)


@pytest.mark.parametrize(
    ("content", "encoding"),
    [
        ("Date,Meal,Calories\n2027-01-04,Déjeuner,500\n", "cp1252"),
        ("날짜,식사,칼로리\n2027-01-04,점심,500\n", "cp949"),
        ("Date,Meal,Calories\n2027-01-04,Lunch,500\n", "utf-16"),
    ],
)
def test_other_encoding_is_named_as_the_cause(content, encoding):
    assert read_error(content.encode(encoding)).reason == "unreadable_encoding"


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("2027/1/15", None),
        ("20270115", None),
        ("46402", None),
        ("46402,75", time(18)),
        ("15-Jan-27", None),
        ("Friday, January 15, 2027", None),
        ("15 de enero de 2027", None),
        ("2027年1月15日 18:05", time(18, 5)),
        ("2027. 1. 15. 오후 6:05", time(18, 5)),
        ("15 1월 2027, 18:05", time(18, 5)),
        ("Jan 15, 2027, 12:05\u202fAM", time(0, 5)),
        ("15/01/2027 6:05 p. m.", time(18, 5)),
        ("2027-01-15T18:05:09.000+09:00", time(18, 5, 9)),
    ],
)
def test_date_spelling(text, expected_time):
    assert parse_date_time(text, None) == (date(2027, 1, 15), expected_time)


@pytest.mark.parametrize("language", [*MONTH_LANGUAGES, "ko", "ja"])
def test_month_names_of_a_language(language):
    dates = [date(2027, month, 4) for month in range(1, 13)]

    for pattern in ("d MMM y", "d MMMM y"):
        texts = [format_date(day, pattern, language) for day in dates]
        assert [parse_date_time(text, None)[0] for text in texts] == dates


@pytest.mark.parametrize(
    ("text", "other_cell", "expected"),
    [
        ("1,234.5", "7", 1234.5),
        ("1.234,5", "7", 1234.5),
        ("1\u202f234,5", "7", 1234.5),
        ("1'234.5", "7", 1234.5),
        ("0,125", "7", 0.125),
        ("1.200", "7", 1200),
        ("70.125", "7", 70.125),
        ("1.200", "0.125", 1.2),
        ("1.200", "0.5", 1200),
        ("4e-1", "7", 0.4),
        ("12.000", "0,5", 12000),
        ("1.2E+03", "7", 1200),
        ("−５，５", "7", -5.5),
        ("n/a", "7", None),
    ],
)
def test_number_spelling(text, other_cell, expected):
    assert parse_number(text, detect_number_format([other_cell]), max_grouped=5000) == expected


@pytest.mark.parametrize("text", ["inf", "1e999", "1_000", "1,2,3", "12 34", "+", "e5", "9" * 400])
def test_invalid_number_is_rejected(text):
    with pytest.raises(RowError):
        parse_number(text, NumberFormat())
