"""Model-written labels of the household portions of everyday foods and dishes."""

from app.domain.preferences import Locale


def _build_names(en: str, es: str, ko: str, ja: str) -> dict[Locale, str]:
    return {Locale.EN: en, Locale.ES: es, Locale.KO: ko, Locale.JA: ja}


PORTION_LABELS = {
    "bag": _build_names("1 bag", "1 bolsa", "1봉지", "1袋"),
    "bar": _build_names("1 bar", "1 barrita", "1개", "1本"),
    "block": _build_names("1 block", "1 bloque", "1모", "1丁"),
    "bottle": _build_names("1 bottle", "1 botella", "1병", "1本"),
    "bowl": _build_names("1 bowl", "1 tazón", "1그릇", "1杯"),
    "can": _build_names("1 can", "1 lata", "1캔", "1缶"),
    "clove": _build_names("1 clove", "1 diente", "1쪽", "1かけ"),
    "container": _build_names("1 container", "1 envase", "1팩", "1パック"),
    "cup": _build_names("1 cup", "1 taza", "1컵", "1カップ"),
    "fillet": _build_names("1 fillet", "1 filete", "1토막", "1切れ"),
    "glass": _build_names("1 glass", "1 vaso", "1잔", "1杯"),
    "half": _build_names("Half", "La mitad", "반 개", "半分"),
    "handful": _build_names("1 handful", "1 puñado", "1줌", "ひとつかみ"),
    "large": _build_names("1 large", "1 grande", "큰 것 1개", "大1つ"),
    "mug": _build_names("1 cup", "1 taza", "1잔", "1杯"),
    "piece": _build_names("1 piece", "1 unidad", "1개", "1個"),
    "plate": _build_names("1 plate", "1 plato", "1접시", "1皿"),
    "roll": _build_names("1 roll", "1 rollo", "1줄", "1本"),
    "scoop": _build_names("1 scoop", "1 medida", "1스쿱", "1スクープ"),
    "serving": _build_names("1 serving", "1 ración", "1인분", "1人前"),
    "sheet": _build_names("1 sheet", "1 hoja", "1장", "1枚"),
    "shot": _build_names("1 shot", "1 vasito", "1잔", "1ショット"),
    "slice": _build_names("1 slice", "1 rebanada", "1조각", "1枚"),
    "small": _build_names("1 small", "1 pequeño", "작은 것 1개", "小1つ"),
    "stick": _build_names("1 piece", "1 unidad", "1개", "1本"),
    "tablespoon": _build_names("1 tbsp", "1 cucharada", "1큰술", "大さじ1"),
    "teaspoon": _build_names("1 tsp", "1 cucharadita", "1작은술", "小さじ1"),
    "wedge": _build_names("1 slice", "1 porción", "1조각", "1切れ"),
}
