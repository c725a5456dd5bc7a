import asyncio
from collections.abc import Callable
from dataclasses import dataclass

from app.ai.structured_output import AnswerModel
from app.integrations.language_model import CompletionRequest, TextListener, ignore_text
from dev.keyword_model.chat.answer import build_chat_answer
from dev.keyword_model.coach import build_coach_answer, build_report_answer
from dev.keyword_model.label import build_label_answer
from dev.keyword_model.recap import build_recap_answer

CHUNK_LENGTH = 12
ANSWER_BUILDERS_BY_SCHEMA_NAME: dict[str, Callable[[CompletionRequest], AnswerModel]] = {
    "ChatAnswer": build_chat_answer,
    "CoachAnswer": build_coach_answer,
    "LabelAnswer": build_label_answer,
    "RecapAnswer": build_recap_answer,
    "ReportAnswer": build_report_answer,
}


@dataclass(frozen=True)
class KeywordModel:
    chunk_interval_seconds: float = 0

    async def complete_json(
        self, request: CompletionRequest, on_text: TextListener = ignore_text
    ) -> str:
        answer = ANSWER_BUILDERS_BY_SCHEMA_NAME[request.schema_name](request)
        text = answer.model_dump_json(exclude_unset=True)
        for length in range(0, len(text) + CHUNK_LENGTH, CHUNK_LENGTH):
            on_text(text[:length])
            await asyncio.sleep(self.chunk_interval_seconds)
        return text
