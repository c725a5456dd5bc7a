"""Model-written text of the cards that answer queries."""

from app.locales.texts import build_texts

METRIC_NAMES = {
    "kcal": build_texts("Calories", "Calorías", "섭취 칼로리", "摂取カロリー"),
    "protein": build_texts("Protein", "Proteína", "단백질", "たんぱく質"),
    "carbs": build_texts("Carbs", "Carbohidratos", "탄수화물", "炭水化物"),
    "fat": build_texts("Fat", "Grasa", "지방", "脂質"),
    "sugar": build_texts("Sugar", "Azúcar", "당류", "糖類"),
    "meals": build_texts("Meals", "Comidas", "식사", "食事"),
    "workouts": build_texts("Workouts", "Entrenos", "운동", "運動"),
    "workout_minutes": build_texts("Workout time", "Tiempo de ejercicio", "운동 시간", "運動時間"),
    "kcal_burned": build_texts(
        "Calories burned", "Calorías quemadas", "소모 칼로리", "消費カロリー"
    ),
    "distance": build_texts("Distance", "Distancia", "거리", "距離"),
    "best_set": build_texts("Best set", "Mejor serie", "최고 세트", "ベストセット"),
    "volume": build_texts("Volume", "Volumen", "볼륨", "総負荷量"),
    "water": build_texts("Water", "Agua", "물", "水分"),
    "weight": build_texts("Weight", "Peso", "체중", "体重"),
    "fasting_hours": build_texts("Fasting", "Ayuno", "단식", "断食"),
    "steps": build_texts("Steps", "Pasos", "걸음 수", "歩数"),
    "sleep": build_texts("Sleep", "Sueño", "수면", "睡眠"),
    "mood": build_texts("Mood", "Ánimo", "기분", "気分"),
    "waist": build_texts("Waist", "Cintura", "허리둘레", "ウエスト"),
    "hips": build_texts("Hips", "Cadera", "엉덩이둘레", "ヒップ"),
    "body_fat": build_texts("Body fat", "Grasa corporal", "체지방률", "体脂肪率"),
    "logged_days": build_texts("Days logged", "Días registrados", "기록한 날", "記録した日"),
    "entries": build_texts("Entries", "Registros", "기록", "記録"),
    "top_foods": build_texts("Most eaten", "Lo que más comes", "자주 먹은 음식", "よく食べたもの"),
    "left_today": build_texts("Left today", "Lo que queda hoy", "오늘 남은 양", "今日の残り"),
    "streak": build_texts("Logging streak", "Racha de registros", "연속 기록", "連続記録"),
    "weight_goal": build_texts("Goal weight", "Peso objetivo", "목표 체중", "目標体重"),
    "goals": build_texts("Goals", "Metas", "목표", "目標"),
    "promises": build_texts("Promises", "Promesas", "약속", "約束"),
    "active_fast": build_texts("Your fast", "Tu ayuno", "진행 중인 단식", "進行中の断食"),
    "cycle": build_texts("Next period", "Próximo periodo", "다음 생리", "次の生理"),
}

FEELING_NAMES = {
    "awful": build_texts("Awful", "Fatal", "최악", "つらい"),
    "low": build_texts("Low", "Mal", "별로", "低め"),
    "okay": build_texts("Okay", "Normal", "보통", "ふつう"),
    "good": build_texts("Good", "Bien", "좋음", "良い"),
    "great": build_texts("Great", "Genial", "최고", "最高"),
    "tired": build_texts("Tired", "Cansancio", "피곤함", "疲れ"),
    "headache": build_texts("Headache", "Dolor de cabeza", "두통", "頭痛"),
    "cramps": build_texts("Cramps", "Cólicos", "생리통", "生理痛"),
    "bloated": build_texts("Bloated", "Hinchazón", "더부룩함", "お腹の張り"),
    "sore": build_texts("Sore", "Dolor muscular", "근육통", "筋肉痛"),
    "stressed": build_texts("Stressed", "Estrés", "스트레스", "ストレス"),
    "cravings": build_texts("Cravings", "Antojos", "식욕 증가", "食欲増加"),
    "nausea": build_texts("Nausea", "Náuseas", "메스꺼움", "吐き気"),
    "poor_sleep": build_texts("Poor sleep", "Dormí mal", "잠 설침", "寝不足"),
    "energetic": build_texts("Energetic", "Con energía", "활기참", "元気"),
}
"""Moods and symptoms."""

UNIT_NAMES = {
    "kcal": build_texts("kcal", "kcal", "kcal", "kcal"),
    "grams": build_texts("g", "g", "g", "g"),
    "kg": build_texts("kg", "kg", "kg", "kg"),
    "lb": build_texts("lb", "lb", "lb", "lb"),
    "reps": build_texts("rep|reps", "rep.|reps.", "회", "回"),
    "seconds": build_texts("s", "s", "초", "秒"),
    "cm": build_texts("cm", "cm", "cm", "cm"),
    "in": build_texts("in", "in", "인치", "インチ"),
    "percent": build_texts("%", "%", "%", "%"),
    "km": build_texts("km", "km", "km", "km"),
    "mi": build_texts("mi", "mi", "마일", "マイル"),
    "hours": build_texts("h", "h", "시간", "時間"),
    "minutes": build_texts("min", "min", "분", "分"),
    "glasses": build_texts("glass|glasses", "vaso|vasos", "잔", "杯"),
    "steps": build_texts("step|steps", "paso|pasos", "걸음", "歩"),
    "meals": build_texts("meal|meals", "comida|comidas", "끼", "食"),
    "workouts": build_texts("workout|workouts", "entreno|entrenos", "회", "回"),
    "days": build_texts("day|days", "día|días", "일", "日"),
    "weeks": build_texts("week|weeks", "semana|semanas", "주", "週"),
    "times": build_texts("time|times", "vez|veces", "번", "回"),
    "entries": build_texts("entry|entries", "registro|registros", "개", "件"),
}
"""A bar separates the singular from the plural."""

PHRASES = {
    "hidden": build_texts("Hidden", "Oculto", "숨김", "非表示"),
    "switched_off": build_texts(
        "Switched off in What I track",
        "Desactivado en Lo que registro",
        "'기록할 항목'에서 꺼져 있어요",
        "「記録する項目」でオフになっています",
    ),
    "lifted": build_texts("lifted", "levantados", "들어 올린 무게", "挙げた重量"),
    "one_rep_max": build_texts(
        "Estimated one-rep max: {weight}",
        "1RM estimado: {weight}",
        "예상 1RM: {weight}",
        "推定1RM: {weight}",
    ),
    "quantity": build_texts("{value} {unit}", "{value} {unit}", "{value}{unit}", "{value}{unit}"),
    "today": build_texts("Today", "Hoy", "오늘", "今日"),
    "yesterday": build_texts("Yesterday", "Ayer", "어제", "昨日"),
    "all_time": build_texts("All time", "Desde el inicio", "전체 기간", "全期間"),
    "breakfast": build_texts("Breakfast", "Desayuno", "아침", "朝食"),
    "lunch": build_texts("Lunch", "Almuerzo", "점심", "昼食"),
    "dinner": build_texts("Dinner", "Cena", "저녁", "夕食"),
    "snack": build_texts("Snack", "Snack", "간식", "間食"),
    "in_count": build_texts("in {count}", "en {count}", "{count} 합계", "{count}の合計"),
    "most_often": build_texts(
        "most often, over {count}",
        "lo más frecuente, en {count}",
        "{count} 중 가장 많음",
        "{count}のうち最多",
    ),
    "since": build_texts("since {date}", "desde el {date}", "{date} 이후", "{date}から"),
    "of_target": build_texts("of {target}", "de {target}", "/ {target}", "/ {target}"),
    "mean_per_day": build_texts(
        "a day, over {count}", "al día, en {count}", "{count}간 평균", "{count}間の平均"
    ),
    "mean": build_texts(
        "on average, over {count}", "de media, en {count}", "{count} 평균", "{count}の平均"
    ),
    "max": build_texts("highest, {date}", "máximo, {date}", "최고, {date}", "最高、{date}"),
    "min": build_texts("lowest, {date}", "mínimo, {date}", "최저, {date}", "最低、{date}"),
    "last": build_texts("latest, {date}", "lo último, {date}", "최근, {date}", "最新、{date}"),
    "last_time": build_texts("was the last time", "fue la última vez", "마지막 기록", "最後の記録"),
    "trend_change": build_texts(
        "change in your trend", "de cambio en tu tendencia", "추세 변화", "傾向の変化"
    ),
    "trend_now": build_texts(
        "Trend: {weight}", "Tendencia: {weight}", "추세 {weight}", "傾向 {weight}"
    ),
    "more_than": build_texts(
        "{amount} more than {period}",
        "{amount} más que en {period}",
        "{period}보다 {amount} 많아요",
        "{period}より{amount}多い",
    ),
    "less_than": build_texts(
        "{amount} less than {period}",
        "{amount} menos que en {period}",
        "{period}보다 {amount} 적어요",
        "{period}より{amount}少ない",
    ),
    "fewer_than": build_texts(
        "{amount} fewer than {period}",
        "{amount} menos que en {period}",
        "{period}보다 {amount} 적어요",
        "{period}より{amount}少ない",
    ),
    "same_as": build_texts(
        "Same as {period}", "Igual que en {period}", "{period} 대비 변화 없음", "{period}と同じ"
    ),
    "too_few_weights": build_texts(
        "A change needs two weigh-ins about a week apart.",
        "Para ver un cambio hacen falta dos pesajes con una semana de diferencia.",
        "변화를 보려면 일주일쯤 간격을 둔 체중 기록이 두 번 필요해요.",
        "変化を見るには、1週間ほどあけた2回の体重記録が必要です。",
    ),
    "locked": build_texts(
        "Days older than {count} open with Pro Max.",
        "Lo anterior a {count} se abre con Pro Max.",
        "{count}보다 오래된 기록은 Pro Max에서 볼 수 있어요.",
        "{count}より前の記録はPro Maxで見られます。",
    ),
    "partly_locked": build_texts(
        "Only from {date}. Earlier days open with Pro Max.",
        "Solo desde el {date}. Lo anterior se abre con Pro Max.",
        "{date}부터만 포함했어요. 그 전은 Pro Max에서 볼 수 있어요.",
        "{date}以降のみです。それより前はPro Maxで見られます。",
    ),
    "more_rows": build_texts("And {count} more", "Y {count} más", "외 {count}개", "ほか{count}件"),
    "left": build_texts(
        "left of {target}", "restantes de {target}", "남음 / {target}", "残り / {target}"
    ),
    "over": build_texts(
        "over {target}", "por encima de {target}", "초과 / {target}", "超過 / {target}"
    ),
    "amount_left": build_texts("{amount} left", "Faltan {amount}", "{amount} 남음", "残り{amount}"),
    "reached": build_texts("Reached", "Logrado", "달성", "達成"),
    "in_a_row": build_texts("in a row", "de racha", "연속", "連続"),
    "streak": build_texts("{count} in a row", "Racha de {count}", "{count} 연속", "{count}連続"),
    "no_streak": build_texts(
        "Log anything today to start a streak.",
        "Registra algo hoy para empezar una racha.",
        "오늘 하나만 기록하면 연속 기록이 시작돼요.",
        "今日なにか記録すると連続記録が始まります。",
    ),
    "to_goal": build_texts(
        "to go, to {target}", "para llegar a {target}", "남음, 목표 {target}", "残り、目標{target}"
    ),
    "goal_reached": build_texts(
        "You're at your goal of {target}",
        "Estás en tu objetivo de {target}",
        "목표 {target} 달성",
        "目標の{target}を達成",
    ),
    "goal_day": build_texts(
        "Day {day} of {count}",
        "Día {day} de {count}",
        "{count}일 중 {day}일째",
        "{count}日中{day}日目",
    ),
    "met": build_texts("met so far", "logradas hasta ahora", "달성", "達成"),
    "no_goals": build_texts(
        "You have no goals for this week yet.",
        "Aún no tienes metas para esta semana.",
        "이번 주 목표가 아직 없어요.",
        "今週の目標はまだありません。",
    ),
    "kept": build_texts("kept", "cumplidas", "지킴", "達成"),
    "done": build_texts("Done", "Hecho", "완료", "完了"),
    "not_done": build_texts("Not done", "Sin hacer", "미완료", "未完了"),
    "no_promises": build_texts(
        "No promise was due.",
        "No tocaba ninguna promesa.",
        "예정된 약속이 없어요.",
        "予定の約束はありません。",
    ),
    "fast_started": build_texts("Started", "Inicio", "시작", "開始"),
    "fast_goal": build_texts("Goal", "Meta", "목표", "目標"),
    "no_fast": build_texts(
        "There's no fast running.",
        "No hay ningún ayuno en curso.",
        "진행 중인 단식이 없어요.",
        "進行中の断食はありません。",
    ),
    "in_days": build_texts("in {count}", "en {count}", "{count} 후", "あと{count}"),
    "due_today": build_texts("around today", "hoy, aproximadamente", "오늘쯤", "今日ごろ"),
    "days_late": build_texts(
        "{count} later than estimated",
        "{count} más tarde de lo estimado",
        "예상보다 {count} 늦음",
        "予測より{count}遅れ",
    ),
    "first_estimate": build_texts(
        "a first estimate", "una primera estimación", "첫 예상일", "最初の予測"
    ),
    "cycle_day": build_texts("Cycle day", "Día del ciclo", "주기 일차", "周期の日数"),
    "last_period": build_texts("Last period", "Último periodo", "지난 생리", "前回の生理"),
    "fertile_days": build_texts("Fertile days", "Días fértiles", "가임기", "妊娠しやすい時期"),
    "cycle_length": build_texts("Average cycle", "Ciclo promedio", "평균 주기", "平均周期"),
    "cycle_note": build_texts(
        "Estimates, not contraception",
        "Estimaciones, no un anticonceptivo",
        "예상일 뿐, 피임 수단이 아니에요",
        "予測であり、避妊には使えません",
    ),
    "no_period": build_texts(
        "Log your latest period to get an estimate.",
        "Registra tu último periodo para tener una estimación.",
        "최근 생리를 기록하면 예상일을 알려 드려요.",
        "最近の生理を記録すると予測できます。",
    ),
    "cycle_paused": build_texts(
        "Predictions are paused.",
        "Las predicciones están en pausa.",
        "예측을 일시 중지했어요.",
        "予測は一時停止中です。",
    ),
    "no_distance": build_texts(
        "No distance logged for this.",
        "No hay ninguna distancia registrada.",
        "기록된 거리가 없어요.",
        "距離の記録はありません。",
    ),
    "no_data": build_texts(
        "Nothing logged for this.",
        "No hay registros de esto.",
        "해당하는 기록이 없어요.",
        "該当する記録はありません。",
    ),
}

FERTILE_ROW_LABELS = list(PHRASES["fertile_days"].values())
"""A stored card holds only text, so these identify its row of the fertile window."""
