"""Model-written labels of the household portions of everyday foods and dishes."""

from app.locales.texts import build_texts

PORTION_LABELS = {
    "bag": build_texts("1 bag", "1 bolsa", "1봉지", "1袋"),
    "bar": build_texts("1 bar", "1 barrita", "1개", "1本"),
    "block": build_texts("1 block", "1 bloque", "1모", "1丁"),
    "bottle": build_texts("1 bottle", "1 botella", "1병", "1本"),
    "bowl": build_texts("1 bowl", "1 tazón", "1그릇", "1杯"),
    "can": build_texts("1 can", "1 lata", "1캔", "1缶"),
    "clove": build_texts("1 clove", "1 diente", "1쪽", "1かけ"),
    "container": build_texts("1 container", "1 envase", "1팩", "1パック"),
    "cup": build_texts("1 cup", "1 taza", "1컵", "1カップ"),
    "fillet": build_texts("1 fillet", "1 filete", "1토막", "1切れ"),
    "glass": build_texts("1 glass", "1 vaso", "1잔", "1杯"),
    "half": build_texts("Half", "La mitad", "반 개", "半分"),
    "handful": build_texts("1 handful", "1 puñado", "1줌", "ひとつかみ"),
    "large": build_texts("1 large", "1 grande", "큰 것 1개", "大1つ"),
    "mug": build_texts("1 cup", "1 taza", "1잔", "1杯"),
    "piece": build_texts("1 piece", "1 unidad", "1개", "1個"),
    "plate": build_texts("1 plate", "1 plato", "1접시", "1皿"),
    "roll": build_texts("1 roll", "1 rollo", "1줄", "1本"),
    "scoop": build_texts("1 scoop", "1 medida", "1스쿱", "1スクープ"),
    "serving": build_texts("1 serving", "1 ración", "1인분", "1人前"),
    "sheet": build_texts("1 sheet", "1 hoja", "1장", "1枚"),
    "shot": build_texts("1 shot", "1 vasito", "1잔", "1ショット"),
    "slice": build_texts("1 slice", "1 rebanada", "1조각", "1枚"),
    "small": build_texts("1 small", "1 pequeño", "작은 것 1개", "小1つ"),
    "stick": build_texts("1 piece", "1 unidad", "1개", "1本"),
    "tablespoon": build_texts("1 tbsp", "1 cucharada", "1큰술", "大さじ1"),
    "teaspoon": build_texts("1 tsp", "1 cucharadita", "1작은술", "小さじ1"),
    "wedge": build_texts("1 slice", "1 porción", "1조각", "1切れ"),
}
