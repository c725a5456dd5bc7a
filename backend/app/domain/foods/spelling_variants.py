"""Regional words and alternative scripts for parts of a food's name."""

import re

from app.domain.foods.food_names import build_name_key

# Each group is the canonical spelling, then its variants.
_VARIANT_GROUPS = (
    "donut doughnut;bbq barbecue barbeque;veg veggie vegetable;chili chilli;omelet omelette;"
    "yogur yogurt;mayo mayonnaise;kebab kabob;choc chocolate;sandwich sarnie butty;curry curried;"
    "patata papa;gamba camarón langostino;zumo jugo;ternera res;cerdo puerco chancho;"
    "maíz elote choclo;frijol alubia poroto;empanado empanizado apanado;picado molido;"
    "picada molida;cacahuete cacahuate maní;aguacate palta;fresa frutilla;melocotón durazno;"
    "tarta pastel;calabaza zapallo auyama;boniato camote batata;col repollo;"
    "judíasverdes ejotes vainitas chauchas;remolacha betabel betarraga;"
    "calabacín calabacita;guisante chícharo arveja;champiñón seta hongo;"
    "달걀 계란;소고기 쇠고기;가스 까스 카츠;채소 야채;주꾸미 쭈꾸미;소시지 소세지;주스 쥬스;"
    "라테 라떼;케이크 케익;초콜릿 초코;어묵 오뎅;찌개 찌게;짜장 자장;돼지 돼지고기;"
    "뇨키 뇨끼;리소토 리조또 리소또;카레 커리;바비큐 바베큐;도넛 도너츠;"
    "さば 鯖;さけ 鮭 しゃけ;あじ 鯵;ぶり 鰤;いわし 鰯;まぐろ 鮪;かつお 鰹;たい 鯛;たら 鱈;"
    "えび 海老;かに 蟹;ほたて 帆立;うなぎ 鰻;かき 牡蠣;ごま 胡麻;たまご 卵 玉子;なす 茄子;"
    "みそ 味噌;しょうゆ 醤油;しょうが 生姜;にんじん 人参;だいこん 大根;れんこん 蓮根;"
    "かぼちゃ 南瓜;たけのこ 筍 竹の子;しいたけ 椎茸;ねぎ 葱;いも 芋;もち 餅;ごはん ご飯;"
    "そば 蕎麦;のり 海苔;いちご 苺;とり 鶏 鳥 鶏肉;豚 豚肉;焼 焼き;揚 揚げ;漬 漬け;巻 巻き;"
    "炒め 炒め物;あえ 和え;ひたし 浸し びたし;から揚 唐揚げ から揚げ;汁 しる;すし 寿司 ずし;"
    "照焼 照り焼き てりやき;煮 煮物 煮付け 煮つけ;天 天ぷら;まんじゅう 饅頭;だんご 団子;"
    "せんべい 煎餅;きゅうり 胡瓜;ごぼう 牛蒡;いか 烏賊;たこ 蛸;さんま 秋刀魚;チャーハン 炒飯;"
    "餃子 ぎょうざ;スパゲティ スパゲッティ;サンド サンドイッチ;チョコ チョコレート"
)
_CANONICAL_KEYS = {
    build_name_key(variant): build_name_key(canonical)
    for canonical, *variants in map(str.split, _VARIANT_GROUPS.split(";"))
    for variant in variants
}
_VARIANT = re.compile("|".join(sorted(_CANONICAL_KEYS, key=len, reverse=True)))
_JAPANESE_PARTICLE = re.compile("(?<=.)の")


def build_variant_key(key: str) -> str:
    """Return one key for all variants of a name key, such as 鯖の竜田揚げ and さば竜田揚."""
    canonical_key = _VARIANT.sub(lambda match: _CANONICAL_KEYS[match[0]], key)
    return _JAPANESE_PARTICLE.sub("", canonical_key)
