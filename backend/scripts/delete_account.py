"""Deletes an account whose owner asked by email: `python -m scripts.delete_account EMAIL`.

It needs the API's environment settings, and has the same effect as `DELETE /account`.
"""

import argparse
import asyncio
import sys

from pydantic import TypeAdapter

from app.main import app
from app.schemas.auth import EmailAddress
from app.services.account.account_deletion import delete_account, find_account_id


def main() -> None:
    parser = argparse.ArgumentParser(description="Permanently delete an account and its records.")
    parser.add_argument("email", type=parse_email)
    email = parser.parse_args().email
    if input(f"Permanently delete {email} and all its records? [y/N] ").strip().lower() != "y":
        sys.exit("Nothing was deleted.")
    if not asyncio.run(delete_account_by_email(email)):
        sys.exit(f"No account has the email address {email}.")
    print(f"Deleted the account of {email}.")


def parse_email(text: str) -> str:
    return TypeAdapter[str](EmailAddress).validate_python(text)


async def delete_account_by_email(email: str) -> bool:
    """Return whether an account had the address `email`."""
    async with app.router.lifespan_context(app):
        user_id = await find_account_id(app.state.runtime, email)
        if user_id:
            await delete_account(app.state.runtime, user_id)
    return user_id is not None


if __name__ == "__main__":
    main()
