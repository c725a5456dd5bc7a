"""Replies that replace the model's when an entry was rejected, as it may claim a save."""

from app.domain.preferences import Locale

NOTHING_SAVED_REPLIES = {
    Locale.EN: "I couldn't save that. The reason is on the card below.",
    Locale.ES: "No pude guardarlo. El motivo está en la tarjeta de abajo.",
    Locale.KO: "저장하지 못했어요. 이유는 아래 카드에 있어요.",
    Locale.JA: "保存できませんでした。理由は下のカードにあります。",
}

PARTLY_SAVED_REPLIES = {
    Locale.EN: "I couldn't save all of that. The cards below show what's missing, and why.",
    Locale.ES: "No pude guardarlo todo. Las tarjetas de abajo muestran qué falta y por qué.",
    Locale.KO: "일부는 저장하지 못했어요. 아래 카드에서 이유를 확인해 주세요.",
    Locale.JA: "一部を保存できませんでした。下のカードで理由を確認してください。",
}
