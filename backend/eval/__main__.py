"""`npm run eval`: evaluates the model at LLM_BASE_URL in a temporary database."""

import asyncio
import sys
from dataclasses import replace
from uuid import uuid4

from app.db.engine import create_database_engine, create_session_factory
from app.integrations.chat_completions.settings import LanguageModelSettings
from dev.api import create_dev_app
from dev.config import DevSettings
from dev.database import drop_database, prepare_database, replace_database_name
from eval.cases import load_cases
from eval.evaluate import ModelUnavailableError, evaluate_model


async def evaluate_in_database(database_url: str) -> None:
    engine = create_database_engine(DevSettings(database_url=database_url))
    runtime = replace(
        create_dev_app().state.runtime, session_factory=create_session_factory(engine)
    )
    model_settings, cases = LanguageModelSettings(), load_cases()
    print(f"Evaluating {model_settings.model} on {len(cases)} model-labelled cases.", flush=True)
    try:
        await evaluate_model(runtime, model_settings, cases)
    finally:
        await engine.dispose()


def main() -> None:
    settings = DevSettings()
    if settings.llm_base_url is None:
        sys.exit("Set LLM_BASE_URL to the Chat Completions server to evaluate.")
    database_url = replace_database_name(settings.database_url, f"haru_eval_{uuid4().hex}")
    try:
        prepare_database(database_url)
        asyncio.run(evaluate_in_database(database_url))
    except ModelUnavailableError as error:
        sys.exit(str(error))
    finally:
        drop_database(database_url)


if __name__ == "__main__":
    main()
