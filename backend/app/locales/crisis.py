"""The fixed reply to a crisis signal. The helpline follows the region, not the language.

The app reads the number or the address that it opens from the reply's second paragraph.
"""

from app.domain.preferences import Locale

HELPLINES_BY_REGION = {
    "US": "Crisis Lifeline: 988",
    "GB": "Samaritans: 116 123",
    "ES": "Llama a la vida: 024",
    "MX": "Línea de la Vida: 800 911 2000",
    "KR": "자살예방상담전화: 109",
    "JP": "よりそいホットライン: 0120-279-338",
}
HELPLINE_DIRECTORY = "findahelpline.com"

CRISIS_REPLIES = {
    Locale.EN: (
        "I'm really glad you told me. This sounds heavy, and you deserve support from a person. "
        "You can talk to someone right now:\n\n{helpline}\n\n"
        "If you're in danger, please call your local emergency number or tell someone near you."
    ),
    Locale.ES: (
        "Gracias por contármelo. Suena muy difícil y mereces el apoyo de una persona. "
        "Puedes hablar con alguien ahora mismo:\n\n{helpline}\n\n"
        "Si estás en peligro, llama al número de emergencias o avisa a alguien cercano."
    ),
    Locale.KO: (
        "말해 줘서 정말 고마워요. 많이 힘들었겠어요. 혼자 견디지 않아도 돼요. "
        "지금 바로 이야기할 수 있는 곳이 있어요.\n\n{helpline}\n\n"
        "위급하다면 긴급 전화로 연락하거나 가까운 사람에게 알려 주세요."
    ),
    Locale.JA: (
        "話してくれて本当にありがとう。とてもつらいですね。ひとりで抱えなくて大丈夫です。"
        "今すぐ話せる窓口があります。\n\n{helpline}\n\n"
        "危険を感じるときは、緊急通報をするか、近くの人に知らせてください。"
    ),
}


def build_crisis_reply(locale: Locale, region: str | None) -> str:
    helpline = HELPLINES_BY_REGION.get(region or "", HELPLINE_DIRECTORY)
    return CRISIS_REPLIES[locale].format(helpline=helpline)
