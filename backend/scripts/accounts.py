"""What the commands that act on one account share. They need the API's environment settings."""

import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from pydantic import TypeAdapter

from app.main import app
from app.schemas.auth import EmailAddress
from app.services.account.account_deletion import find_account_id
from app.services.runtime import Runtime


def parse_email(text: str) -> str:
    return TypeAdapter[str](EmailAddress).validate_python(text)


@asynccontextmanager
async def open_account(email: str) -> AsyncIterator[tuple[Runtime, UUID]]:
    """Yield the API's runtime and the id of the account of `email`. Exit if there is none."""
    async with app.router.lifespan_context(app):
        user_id = await find_account_id(app.state.runtime, email)
        if user_id:
            yield app.state.runtime, user_id
    if user_id is None:
        sys.exit(f"No account has the email address {email}.")
