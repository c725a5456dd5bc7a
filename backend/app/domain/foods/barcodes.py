"""One form for every way to write a barcode. The app has the same rule: contract/barcodes.json."""

import re
import unicodedata

from app.domain.errors import AppError, ErrorCode

NORMALIZED_LENGTH = 13

_SEPARATOR = re.compile(r"[\s-]")
_GTIN = re.compile("[0-9]{8}|[0-9]{12,14}")
_UPC_E = re.compile("[01][0-9]{7}")


def normalize_barcode(text: str) -> str:
    """Return a UPC-E, UPC-A, EAN-8 or EAN-13 as 13 digits. A case code keeps its 14."""
    digits = _SEPARATOR.sub("", unicodedata.normalize("NFKC", text))
    if not _GTIN.fullmatch(digits):
        message = "barcode must have 8, 12, 13 or 14 digits."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="barcode")
    # Eight digits can be valid as both UPC-E and EAN-8. UPC-E is the usual one after 0 or 1.
    if _UPC_E.fullmatch(digits) and _has_valid_check_digit(upc_a := _expand_upc_e(digits)):
        digits = upc_a
    if not _has_valid_check_digit(digits):
        message = "The check digit of barcode does not match its other digits."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="barcode")
    return digits.lstrip("0").zfill(NORMALIZED_LENGTH)


def compute_check_digit(payload: str) -> str:
    weighted_sum = 3 * sum(map(int, payload[::-2])) + sum(map(int, payload[-2::-2]))
    return str(-weighted_sum % 10)


def _has_valid_check_digit(digits: str) -> bool:
    return digits[-1] == compute_check_digit(digits[:-1])


def _expand_upc_e(digits: str) -> str:
    """The seventh digit says where UPC-E omitted the zeros of its UPC-A."""
    mode, check_digit = digits[6], digits[7]
    if mode in "012":
        return f"{digits[:3]}{mode}0000{digits[3:6]}{check_digit}"
    if mode == "3":
        return f"{digits[:4]}00000{digits[4:6]}{check_digit}"
    if mode == "4":
        return f"{digits[:5]}00000{digits[5]}{check_digit}"
    return f"{digits[:6]}0000{mode}{check_digit}"
