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
    "lata conserva enlatado enlatada bote;desnatado descremado;desnatada descremada;"
    "통조림 캔;건 말린 마른 건조;요거트 요구르트;모차렐라 모짜렐라;수프 스프;시드 씨드;너트 넛;"
    "缶 缶詰 水煮缶;乾燥 干し ドライ;ゆで 茹で;粥 がゆ;皮付き 皮つき 皮あり;脂身つき 脂身付き;"
    "달걀 계란;소고기 쇠고기 한우;가스 까스 카츠;채소 야채;주꾸미 쭈꾸미;소시지 소세지;주스 쥬스;"
    "라테 라떼;케이크 케익;초콜릿 초코 초콜렛;어묵 오뎅;찌개 찌게;짜장 자장;돼지 돼지고기;"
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
# A canonical spelling maps to itself, so that a variant inside it (초코 in 초콜릿) is not replaced.
_CANONICAL_KEYS = {
    build_name_key(variant): build_name_key(canonical)
    for canonical, *variants in map(str.split, _VARIANT_GROUPS.split(";"))
    for variant in (canonical, *variants)
}
_VARIANT = re.compile("|".join(sorted(_CANONICAL_KEYS, key=len, reverse=True)))
_JAPANESE_PARTICLE = re.compile("(?<=.)の")
# Labels state many cocoa percentages, in any word order. The catalog has one food for 70 to 99%.
_CHOCOLATE_WORDS = (
    "choc dark cocoa cacao negro amargo 초콜릿 다크 카카오 チョコ ダーク ビター カカオ ハイ 高"
)
_CHOCOLATE_WORD = "|".join(map(build_name_key, _CHOCOLATE_WORDS.split()))
_EXTRA_DARK_CHOCOLATE = re.compile(rf"(?=.*[7-9]\d%)(?!\d+%$)(?:{_CHOCOLATE_WORD}|[7-9]\d%)+")
_EXTRA_DARK_CHOCOLATE_KEY = "darkchoc70%"


def build_variant_key(key: str) -> str:
    """Return one key for all variants of a name key, such as 鯖の竜田揚げ and さば竜田揚."""
    canonical_key = _VARIANT.sub(lambda match: _CANONICAL_KEYS[match[0]], key)
    if _EXTRA_DARK_CHOCOLATE.fullmatch(canonical_key):
        return _EXTRA_DARK_CHOCOLATE_KEY
    return _JAPANESE_PARTICLE.sub("", canonical_key)
