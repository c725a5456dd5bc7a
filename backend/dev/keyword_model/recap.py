"""Generates a goal recap from the metrics in its prompt."""

from typing import NamedTuple

from app.ai.recap import RECAP_INSTRUCTIONS, RecapAnswer, RecapContext
from app.domain.goals.goal_proposals import MAX_MET_DAYS_FOR_EASIER
from app.domain.preferences import Locale
from app.integrations.language_model import CompletionRequest


class RecapTemplates(NamedTuple):
    mostly_met: str
    mostly_missed: str


RECAP_TEMPLATES = {
    Locale.EN: RecapTemplates(
        "“{title}” went best: you kept it on {count} days. That's how a habit starts. "
        "Shall we pick your next 7 days?",
        "This week was a hard one, and you still came back to look at it. "
        "A smaller step will be easier to keep. Shall we pick your next 7 days?",
    ),
    Locale.ES: RecapTemplates(
        "«{title}» fue lo que mejor salió: lo cumpliste {count} días. Así nace un hábito. "
        "¿Elegimos tus próximos 7 días?",
        "Fue una semana difícil y aun así volviste a repasarla. "
        "Un paso más pequeño será más fácil de mantener. ¿Elegimos tus próximos 7 días?",
    ),
    Locale.KO: RecapTemplates(
        "가장 잘한 목표는 ‘{title}’, {count}일이나 지켰어요. 습관은 이렇게 시작돼요. "
        "다음 7일을 골라 볼까요?",
        "쉽지 않은 한 주였는데도 이렇게 돌아봐 주셨네요. "
        "조금 더 작은 목표라면 지키기 쉬울 거예요. 다음 7일을 골라 볼까요?",
    ),
    Locale.JA: RecapTemplates(
        "いちばん続いたのは「{title}」で、{count}日達成しました。習慣はこうして始まります。"
        "次の7日間を選びましょうか？",
        "大変な1週間でも、こうして振り返りに来てくれましたね。"
        "もう少し小さな目標なら続けやすくなります。次の7日間を選びましょうか？",
    ),
}


def build_recap_answer(request: CompletionRequest) -> RecapAnswer:
    context_json = request.messages[0].text.removeprefix(RECAP_INSTRUCTIONS)
    context = RecapContext.model_validate_json(context_json)
    best_goal = max(context.goals, key=lambda goal: goal.met_day_count)
    templates = RECAP_TEMPLATES[context.locale]
    if best_goal.met_day_count <= MAX_MET_DAYS_FOR_EASIER:
        return RecapAnswer(reply=templates.mostly_missed)
    reply = templates.mostly_met.format(title=best_goal.title, count=best_goal.met_day_count)
    return RecapAnswer(reply=reply)
