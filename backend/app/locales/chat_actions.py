"""Model-written replies for a check, setting or fact that chat did not store."""

from app.domain.preferences import Locale

MISSION_REPLIES = {
    Locale.EN: "That one has a mission. Finish it, and it's checked off.",
    Locale.ES: "Esa promesa tiene una misión. Complétala y quedará marcada.",
    Locale.KO: "미션이 있는 약속이에요. 미션을 마치면 완료돼요.",
    Locale.JA: "ミッション付きの約束です。クリアすると完了になります。",
}

EXPIRED_REPLIES = {
    Locale.EN: "That day is closed. I can fill in the last 7 days, and a mission only on its day.",
    Locale.ES: "Ese día ya se cerró. Puedo marcar los últimos 7 días, y una misión solo en su día.",
    Locale.KO: "그날은 이미 마감됐어요. 최근 7일만 채울 수 있고, 미션은 당일에만 할 수 있어요.",
    Locale.JA: "その日は締め切りました。記録できるのは過去7日分で、ミッションは当日だけです。",
}

NOT_DUE_REPLIES = {
    Locale.EN: "That promise wasn't due that day, so I didn't check it off.",
    Locale.ES: "Esa promesa no tocaba ese día, así que no la marqué.",
    Locale.KO: "그날은 예정된 약속이 아니어서 체크하지 않았어요.",
    Locale.JA: "その日は予定のない約束なので、チェックしていません。",
}

CAUTION_REPLIES = {
    Locale.EN: "I haven't changed that yet. Please read the note on the card first.",
    Locale.ES: "Aún no lo he cambiado. Antes lee la nota de la tarjeta.",
    Locale.KO: "아직 바꾸지 않았어요. 먼저 카드의 안내를 읽어 주세요.",
    Locale.JA: "まだ変更していません。先にカードの注意を読んでください。",
}

MEMORY_FULL_REPLIES = {
    Locale.EN: "I have no room to remember that yet. Could you remove something outdated?",
    Locale.ES: "Aún no tengo sitio para recordarlo. ¿Puedes quitar algo que ya no necesite?",
    Locale.KO: "기억할 자리가 부족해요. 더 이상 필요 없는 내용을 하나 지워 주실래요?",
    Locale.JA: "覚えておく場所が足りません。不要になった内容をひとつ削除してもらえますか？",
}
