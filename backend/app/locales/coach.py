"""The coach's text that is written without the language model."""

from app.domain.coach.occasions import Topic
from app.domain.preferences import Locale

REMINDER_TEXTS = {
    Topic.GOALS_HALFWAY: {
        Locale.EN: "It's day 4 of your 7-day goals. Take a moment to check in.",
        Locale.ES: "Es el día 4 de tus metas de 7 días. Tómate un momento para ver cómo vas.",
        Locale.KO: "7일 목표의 4일째예요. 잠깐 진행 상황을 확인해 보세요.",
        Locale.JA: "7日間の目標は今日で4日目です。進み具合を確認してみましょう。",
    },
    Topic.RECAP_DUE: {
        Locale.EN: "Your 7-day recap is ready. Shall we look back and pick what comes next?",
        Locale.ES: "Tu repaso de 7 días está listo. ¿Vemos cómo te fue y elegimos lo siguiente?",
        Locale.KO: "7일을 돌아볼 시간이에요. 함께 살펴보고 다음 목표를 정해 볼까요?",
        Locale.JA: "7日間の振り返りができます。一緒に見返して、次の目標を決めませんか？",
    },
}

# A push shows on the lock screen, so its text is constant.
PUSH_TITLE = "Haru"
MESSAGE_PUSH_BODIES = {
    Locale.EN: "There's a new message for you.",
    Locale.ES: "Tienes un mensaje nuevo.",
    Locale.KO: "새 메시지가 도착했어요.",
    Locale.JA: "新しいメッセージが届きました。",
}
REPORT_PUSH_BODIES = {
    Locale.EN: "Your letter has arrived.",
    Locale.ES: "Ha llegado tu carta.",
    Locale.KO: "편지가 도착했어요.",
    Locale.JA: "手紙が届きました。",
}
