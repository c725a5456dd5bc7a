"""The bound on an amount that a user states in a message."""

from app.domain.errors import AppError, ErrorCode

MAX_STATED_AMOUNT = 1_000_000
"""Far above every field's own bound, and low enough that no conversion overflows."""


def check_amount(amount: float, field: str, *, allow_zero: bool = False) -> float:
    """Return `amount`, or raise a validation error for `field` before rounding can mask it."""
    if not 0 <= amount <= MAX_STATED_AMOUNT or (amount == 0 and not allow_zero):
        message = f"The stated amount of {field} is out of range."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field=field)
    return amount
