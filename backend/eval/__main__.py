"""`npm run eval`: evaluates a model, or written answers, in a temporary database."""

import asyncio
import sys
from argparse import ArgumentParser
from dataclasses import replace
from pathlib import Path
from uuid import uuid4

from app.db.engine import create_database_engine, create_session_factory
from app.integrations.chat_completions.settings import LanguageModelSettings
from dev.api import create_dev_app
from dev.config import DevSettings
from dev.database import drop_database, prepare_database, replace_database_name
from eval.cases import (
    LOGGING_CASES_PATH,
    OPERATION_CASES_PATH,
    SETTINGS_CASES_PATH,
    EvalCase,
    load_cases,
)
from eval.evaluate import ModelUnavailableError, evaluate_model
from eval.replay import replay_answers


async def evaluate_in_database(
    database_url: str, cases: list[EvalCase], replay_directory: Path | None
) -> None:
    engine = create_database_engine(DevSettings(database_url=database_url))
    runtime = replace(
        create_dev_app().state.runtime, session_factory=create_session_factory(engine)
    )
    print(f"Evaluating {len(cases)} model-labelled cases.", flush=True)
    try:
        if replay_directory is None:
            await evaluate_model(runtime, LanguageModelSettings(), cases)
        elif paths := await replay_answers(runtime, replay_directory, cases):
            print(f"Captured {len(paths)} unanswered requests in {replay_directory}.")
    finally:
        await engine.dispose()


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="npm run eval --")
    parser.add_argument(
        "--cases",
        type=Path,
        nargs="+",
        default=[LOGGING_CASES_PATH, OPERATION_CASES_PATH, SETTINGS_CASES_PATH],
        metavar="FILE",
    )
    parser.add_argument(
        "--replay",
        type=Path,
        metavar="DIRECTORY",
        help="replay its answers in place of a model, and capture the unanswered requests in it",
    )
    return parser


def main() -> None:
    arguments, settings = build_parser().parse_args(), DevSettings()
    if arguments.replay:
        arguments.replay.mkdir(parents=True, exist_ok=True)
    elif settings.llm_base_url is None:
        sys.exit("Set LLM_BASE_URL to the Chat Completions server to evaluate, or pass --replay.")
    cases = [case for path in arguments.cases for case in load_cases(path)]
    database_url = replace_database_name(settings.database_url, f"haru_eval_{uuid4().hex}")
    try:
        prepare_database(database_url)
        asyncio.run(evaluate_in_database(database_url, cases, arguments.replay))
    except ModelUnavailableError as error:
        sys.exit(str(error))
    finally:
        drop_database(database_url)


if __name__ == "__main__":
    main()
