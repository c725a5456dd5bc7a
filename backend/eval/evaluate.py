"""Runs cases against a Chat Completions server, one at a time so that latency is comparable."""

from collections.abc import Sequence
from dataclasses import replace

import httpx

from app.domain.errors import ErrorCode
from app.integrations.chat_completions.model import ChatCompletionsModel
from app.integrations.chat_completions.settings import LanguageModelSettings
from app.services.runtime import Runtime
from eval.cases import EvalCase
from eval.report import UsageRecorder, format_failure, format_summary
from eval.runner import run_case

TURN_ID_HEADER = "X-Eval-Turn"


class ModelUnavailableError(Exception):
    pass


async def evaluate_model(
    runtime: Runtime, settings: LanguageModelSettings, cases: Sequence[EvalCase]
) -> None:
    """Print each failed case immediately, and then the summary."""
    recorder = UsageRecorder()
    results = []
    async with httpx.AsyncClient(event_hooks={"response": [recorder.record_response]}) as client:
        model = ChatCompletionsModel(settings, client)
        runtime = replace(runtime, integrations=replace(runtime.integrations, language_model=model))
        for case in cases:
            result = await run_case(
                runtime, case, lambda turn_id: client.headers.update({TURN_ID_HEADER: turn_id})
            )
            if result.error_code is ErrorCode.MODEL_UNAVAILABLE and case is cases[0]:
                raise ModelUnavailableError(f"{settings.model} did not answer at LLM_BASE_URL.")
            if not result.is_correct:
                print(format_failure(result), flush=True)
            results.append(result)
    print(format_summary(results, recorder.usages))
