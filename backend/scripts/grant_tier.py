"""Grants a tier without a purchase: `python -m scripts.grant_tier EMAIL TIER LAST_DATE`.

It needs the API's environment settings. A past LAST_DATE ends an earlier grant.
"""

import argparse
import asyncio
from datetime import date

from app.domain.billing.tiers import Tier
from app.domain.limits import MAX_YEAR, MIN_YEAR
from app.services.billing.grants import grant_tier
from scripts.accounts import open_account, parse_email


def main() -> None:
    parser = argparse.ArgumentParser(description="Grant an account a tier through a date.")
    parser.add_argument("email", type=parse_email)
    parser.add_argument("tier", type=str.lower, choices=[Tier.PRO.value, Tier.PROMAX.value])
    parser.add_argument("last_date", type=date.fromisoformat, help="YYYY-MM-DD")
    arguments = parser.parse_args()
    if not MIN_YEAR <= arguments.last_date.year <= MAX_YEAR:
        parser.error(f"last_date must be in a year from {MIN_YEAR} to {MAX_YEAR}")
    asyncio.run(grant_tier_by_email(arguments.email, Tier(arguments.tier), arguments.last_date))
    print(f"Granted {arguments.tier} to {arguments.email} through {arguments.last_date}.")


async def grant_tier_by_email(email: str, tier: Tier, last_date: date) -> None:
    async with open_account(email) as (runtime, user_id):
        await grant_tier(runtime, user_id, tier, last_date)


if __name__ == "__main__":
    main()
