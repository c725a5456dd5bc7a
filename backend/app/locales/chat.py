"""Text that code, and not the model, puts into a reply."""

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

UNKNOWN_ENTRY_REPLIES = {
    Locale.EN: "I couldn't tell which entry to change. You can edit any of them in Stats.",
    Locale.ES: "No supe qué registro cambiar. Puedes editar cualquiera en Progreso.",
    Locale.KO: "어떤 기록을 바꿀지 찾지 못했어요. 통계에서 직접 수정할 수 있어요.",
    Locale.JA: "どの記録を変更するかわかりませんでした。記録タブから直接編集できます。",
}

FASTING_SAFETY_NOTES = {
    Locale.EN: "Fasting isn't for everyone. Ask a doctor first if you are pregnant, have diabetes "
    "or have had an eating disorder, and stop if you feel unwell.",
    Locale.ES: "El ayuno no es para todos. Consulta antes a tu médico en caso de embarazo, "
    "diabetes o trastornos alimentarios, y para si te encuentras mal.",
    Locale.KO: "단식이 모두에게 맞는 건 아니에요. 임신 중이거나 당뇨, 섭식장애가 있다면 "
    "먼저 의사와 상의하고, 몸이 좋지 않으면 멈춰 주세요.",
    Locale.JA: "断食は誰にでも合うものではありません。妊娠中の方、糖尿病や摂食障害のある方は"
    "先に医師に相談し、体調が悪いときは中止してください。",
}
