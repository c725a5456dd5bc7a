"""Counts tokens and summarises the results."""

from collections.abc import Sequence
from contextlib import suppress
from math import ceil
from statistics import fmean, median

import httpx
from httpx_sse import EventSource, SSEError
from pydantic import BaseModel, ValidationError

from app.domain.preferences import Locale
from eval.runner import CaseResult


class TokenUsage(BaseModel):
    prompt_tokens: int
    completion_tokens: int


class _ChunkWithUsage(BaseModel):
    usage: TokenUsage


class UsageRecorder:
    def __init__(self) -> None:
        self.usages: list[TokenUsage] = []

    async def record_response(self, response: httpx.Response) -> None:
        """An httpx response hook. Only a stream's last chunk has a usage, if any has."""
        await response.aread()
        with suppress(SSEError):
            for event in EventSource(response).iter_sse():
                with suppress(ValidationError):
                    self.usages.append(_ChunkWithUsage.model_validate_json(event.data).usage)


def format_failure(result: CaseResult) -> str:
    lines = [f"FAIL {result.case.id}: {' / '.join(result.case.messages)}"]
    if result.error_code:
        lines.append(f"  error: {result.error_code}")
    for collection, rows in result.mismatched_rows.items():
        lines.append(f"  expected {collection}: {result.case.expected.get(collection, [])}")
        lines.append(f"  stored {collection}: {rows}")
    if result.mismatched_cards is not None:
        lines.append(f"  expected cards: {result.case.cards}")
        lines.append(f"  shown cards: {result.mismatched_cards}")
    return "\n".join(lines)


def format_summary(results: Sequence[CaseResult], usages: Sequence[TokenUsage]) -> str:
    lines = [f"Accuracy: {_format_accuracy(results)}"]
    for locale in Locale:
        if locale_results := [result for result in results if result.case.locale is locale]:
            lines.append(f"  {locale}: {_format_accuracy(locale_results)}")
    if latencies := sorted(value for result in results for value in result.latencies_seconds):
        p95 = latencies[ceil(len(latencies) * 0.95) - 1]
        lines.append(f"Latency per message: median {median(latencies):.2f} s, p95 {p95:.2f} s")
    if usages:
        prompt_tokens = fmean(usage.prompt_tokens for usage in usages)
        completion_tokens = fmean(usage.completion_tokens for usage in usages)
        lines.append(f"Mean tokens per call: {prompt_tokens:.0f} in, {completion_tokens:.0f} out")
    return "\n".join(lines)


def _format_accuracy(results: Sequence[CaseResult]) -> str:
    correct_count = sum(result.is_correct for result in results)
    return f"{correct_count}/{len(results)} ({correct_count / len(results):.0%})"
