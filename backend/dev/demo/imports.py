"""Four weeks of meals from MyFitnessPal, imported on the day of sign-up."""

from datetime import time, timedelta

from app.domain.imports.options import ImportOptions
from app.services.context import UserContext
from app.services.imports import imports
from app.services.imports.foreign_export import stage_foreign_export
from app.services.imports.staging import ImportUpload
from dev.demo.timeline import backdate_context, list_past_dates
from dev.sample_exports import build_nutrition_csv

IMPORTED_DAY_COUNT = 28


async def seed_import(context: UserContext) -> None:
    """Stage the file in this process, as a child process takes seconds to start."""
    sign_up_date = list_past_dates(context)[0]
    backdated = backdate_context(context, sign_up_date, time(6, 50))
    csv_text = build_nutrition_csv(sign_up_date - timedelta(days=1), IMPORTED_DAY_COUNT)
    upload = ImportUpload(
        csv_text.encode(), "Nutrition-Summary.csv", context.user.timezone, ImportOptions()
    )
    account = await imports.load_target_account(backdated)
    with imports.open_staging_area() as staging:
        staged = stage_foreign_export(upload, account, staging)
        await imports.save_staged_import(backdated, staged, staging, imports.ImportProgress())
