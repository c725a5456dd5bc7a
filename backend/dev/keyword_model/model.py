from collections.abc import Callable

from app.ai.structured_output import AnswerModel
from app.integrations.language_model import CompletionRequest
from dev.keyword_model.chat.answer import build_chat_answer
from dev.keyword_model.coach import build_coach_answer, build_report_answer
from dev.keyword_model.recap import build_recap_answer

ANSWER_BUILDERS_BY_SCHEMA_NAME: dict[str, Callable[[CompletionRequest], AnswerModel]] = {
    "ChatAnswer": build_chat_answer,
    "CoachAnswer": build_coach_answer,
    "RecapAnswer": build_recap_answer,
    "ReportAnswer": build_report_answer,
}


class KeywordModel:
    async def complete_json(self, request: CompletionRequest) -> str:
        return ANSWER_BUILDERS_BY_SCHEMA_NAME[request.schema_name](request).model_dump_json(
            exclude_unset=True
        )
