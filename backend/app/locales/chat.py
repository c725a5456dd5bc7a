"""Text that code, and not the model, puts into a reply."""

from app.domain.preferences import Locale

NOTHING_SAVED_REPLIES = {
    Locale.EN: "I couldn't save that. The reason is on the card.",
    Locale.ES: "No pude guardarlo. El motivo está en la tarjeta.",
    Locale.KO: "저장하지 못했어요. 이유는 카드에 있어요.",
    Locale.JA: "保存できませんでした。理由はカードにあります。",
}

PARTLY_SAVED_REPLIES = {
    Locale.EN: "I couldn't save all of that. The cards show what's missing, and why.",
    Locale.ES: "No pude guardarlo todo. Las tarjetas muestran qué falta y por qué.",
    Locale.KO: "일부는 저장하지 못했어요. 카드에서 이유를 확인해 주세요.",
    Locale.JA: "一部を保存できませんでした。カードで理由を確認してください。",
}

UNKNOWN_ENTRY_REPLIES = {
    Locale.EN: "I couldn't tell which entry to change. You can edit any of them in Stats.",
    Locale.ES: "No supe qué registro cambiar. Puedes editar cualquiera en Progreso.",
    Locale.KO: "어떤 기록을 바꿀지 찾지 못했어요. 통계에서 직접 수정할 수 있어요.",
    Locale.JA: "どの記録を変更するかわかりませんでした。記録タブから直接編集できます。",
}

NOT_FOUND_REPLIES = {
    Locale.EN: "I couldn't find that entry.",
    Locale.ES: "No encontré ese registro.",
    Locale.KO: "그 기록을 찾지 못했어요.",
    Locale.JA: "その記録は見つかりませんでした。",
}

UNCHANGED_REPLIES = {
    Locale.EN: "That's how it was already saved, so I left it.",
    Locale.ES: "Ya estaba guardado así, así que lo dejé igual.",
    Locale.KO: "이미 그렇게 저장되어 있어서 그대로 두었어요.",
    Locale.JA: "すでにその内容で保存されているので、そのままにしました。",
}

CHOICE_REPLIES = {
    Locale.EN: "More than one entry fits. Tap the one you mean.",
    Locale.ES: "Hay varios registros que encajan. Toca el que quieres.",
    Locale.KO: "맞는 기록이 여러 개예요. 원하는 기록을 눌러 주세요.",
    Locale.JA: "当てはまる記録が複数あります。どれかを選んでください。",
}

DELETION_REPLIES = {
    Locale.EN: "Tap Delete on the card to remove it.",
    Locale.ES: "Toca Eliminar en la tarjeta para quitarlo.",
    Locale.KO: "카드에서 삭제를 누르면 지워져요.",
    Locale.JA: "カードの「削除」を押すと削除されます。",
}

NOT_DONE_REPLIES = {
    Locale.EN: "I couldn't do that, so nothing changed. Could you say it another way?",
    Locale.ES: "No pude hacerlo, así que no cambió nada. ¿Puedes decirlo de otra forma?",
    Locale.KO: "처리하지 못해서 바뀐 건 없어요. 다르게 말해 주시겠어요?",
    Locale.JA: "実行できなかったため、何も変更していません。別の言い方で教えてください。",
}

PARTLY_DONE_REPLIES = {
    Locale.EN: "I could only do what the cards show. Please send the rest again.",
    Locale.ES: "Solo pude hacer lo que muestran las tarjetas. Envía el resto de nuevo.",
    Locale.KO: "카드에 보이는 것만 처리했어요. 나머지는 다시 보내 주세요.",
    Locale.JA: "カードにある分だけ実行しました。残りはもう一度送ってください。",
}

DONE_REPLIES = {
    Locale.EN: "Here you go.",
    Locale.ES: "Aquí tienes.",
    Locale.KO: "여기 있어요.",
    Locale.JA: "こちらです。",
}

NOT_UNDERSTOOD_REPLIES = {
    Locale.EN: "I didn't catch that. Could you say it another way?",
    Locale.ES: "No lo entendí. ¿Puedes decirlo de otra forma?",
    Locale.KO: "잘 이해하지 못했어요. 다르게 말해 주시겠어요?",
    Locale.JA: "うまく理解できませんでした。別の言い方で教えてください。",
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

HIDDEN_NUMBERS_REPLIES = {
    Locale.EN: "You've chosen to hide those numbers. You can change that in What I track.",
    Locale.ES: "Elegiste ocultar esas cifras. Puedes cambiarlo en Lo que registro.",
    Locale.KO: "그 숫자는 숨겨 두셨어요. '기록할 항목'에서 바꿀 수 있어요.",
    Locale.JA: "その数値は非表示になっています。「記録する項目」で変更できます。",
}
