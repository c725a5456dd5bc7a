"""Deletes an account whose owner asked by email: `python -m scripts.delete_account EMAIL`.

It needs the API's environment settings, and has the same effect as `DELETE /account`.
"""

import argparse
import asyncio
import sys

from app.services.account.account_deletion import delete_account
from scripts.accounts import open_account, parse_email


def main() -> None:
    parser = argparse.ArgumentParser(description="Permanently delete an account and its records.")
    parser.add_argument("email", type=parse_email)
    email = parser.parse_args().email
    if input(f"Permanently delete {email} and all its records? [y/N] ").strip().lower() != "y":
        sys.exit("Nothing was deleted.")
    asyncio.run(delete_account_by_email(email))
    print(f"Deleted the account of {email}.")


async def delete_account_by_email(email: str) -> None:
    async with open_account(email) as (runtime, user_id):
        await delete_account(runtime, user_id)


if __name__ == "__main__":
    main()
