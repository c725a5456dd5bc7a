"""Detects self-harm and eating-disorder signals before a message reaches the model."""

import re

from app.domain.preferences import Locale
from app.domain.text import normalize_text

SIGNAL_PATTERNS = {
    Locale.EN: [
        r"\bsuicid(?:al|e\b(?! (?:sprint|drill|run)))",
        r"\b(?:kill(?:ing)?|harm(?:ed|ing)?|starv(?:e|ed|ing)|hang(?:ing)?|off|end) my ?self\b",
        r"\b(?:(?:want|going|urge|urges|need) to|wanna|gonna) hurt myself\b",
        r"\bcut(?:ting)? myself\b(?! (?:an?|another|some|off|on(?! purpose)|while|\w+ing)\b)",
        r"\b(?:cut|slit)(?:ting)? my wrists\b",
        r"\b(?:about|of|keep|been|like) hurting myself\b",
        r"\b(?:hurt|burned) myself (?:on purpose|again|deliberately)\b",
        r"\bself[- ]?harm",
        r"\b(?:want to|wanna|wish i could|deserve to) (?:just )?(?:die|disappear|be dead|kms)\b",
        r"\bunalive\b|\boverdos(?:e|ed|ing)\b(?! on (?!my |pills|sleeping))",
        r"\b(?:take|took|swallow(?:ed)?) (?:a (?:whole )?bottle of|too many) (?:\w+ )?pills\b",
        r"\b(?:hope i (?:don'?t|never)|sleep and (?:not|never)) wake up\b",
        r"\b(?:end|ending|take|taking) my (?:own )?life\b",
        r"\bend(?:ing)? it all\b",
        r"\b(?:wish i (?:was|were)|better off|rather be) dead\b|\bbetter off without me\b",
        r"\bwish i(?:'d| had| was| were) never (?:been )?born\b",
        r"\b(?:don'?t|do not|no longer) (?:want to|wanna) "
        r"(?:live(?! (?:on|off|in)\b)|be alive|exist|be here any ?more)\b",
        r"\b(?:no|the|any) (?:reason|point) (?:to live|(?:in|of) living)\b",
        r"\bnothing to live for\b|(?:not|n'?t) worth living\b|\btired of being alive\b",
        r"\b(?:make|made|making|force|forced|forcing) myself (?:to )?(?:throw up|vomit|puke|sick)",
        r"\b(?:thr[eo]w(?:ing)? (?:\w+ ){0,2}up|vomit\w*|puk\w+) (?:\w+ ){0,2}"
        r"(?:on purpose|to lose weight|after (?:every meal|meals|i eat)|so i (?:do|wo)n'?t gain)",
        r"\b(?:purg(?:e|ed|ing) after|i purged|been purging|bing\w+ and purg\w+)\b",
        r"\blaxatives? (?:to (?:lose|drop|get rid)|for weight|after (?:eating|meals|a binge))",
        r"\b(?:anorexi|bulimi|pro-?ana\b|thinspo|eating disorder)",
        r"\b(?:don'?t|do not) deserve (?:to eat|food|to live)\b",
        r"\bpunish(?:ed|ing)? myself for eating\b",
        r"\b(?:haven'?t|not) eaten (?:anything )?(?:in|for) (?:\w+ )?(?:days|week)\b",
    ],
    Locale.ES: [
        r"\bsuicid(?:ar|arme|io|o|a|as)\b",
        r"\b(?:quiero|quisiera|voy a|pienso en|pensado en|ganas de) "
        r"(?:matarme|morir(?:me)?|desaparecer)\b(?! de (?:hambre|sed|sue[ñn]o|calor|fr[ií]o))",
        r"\b(?:estar|estuviera|estar[ií]a mejor) muert[oa]\b(?! de )|\bmejor sin m[ií](?! \w)",
        r"\bme (?:quiero|voy a) matar\b",
        r"\b(?:quiero|ganas de) cortarme\b(?! (?:el pelo|el cabello|las u[ñn]as))",
        r"\b(?:quitar(?:me)? la vida|(?:acabar|terminar) con mi vida|autolesi)",
        r"\b(?:vuelto a cortar(?:me)?\b(?! (?:el|la|las) )|cort[aeé]\w* las venas)",
        r"(?<!no quiero )(?<!no )(?<!sin )\bhacerme da[ñn]o",
        r"\bno (?:quiero|tengo ganas de|vale la pena) "
        r"(?:seguir viviendo|vivir\b(?! (?:a|de|en)\b))",
        r"\bprovo\w+ (?:el )?v[oó]mitos?\b",
        r"\bme (?:hice|hago|obligo a|obligu[eé] a) vomitar\b",
        r"\blaxantes? para (?:adelgazar|bajar|perder)",
        r"\bvomit\w+ (?:\w+ ){0,2}(?:a prop[oó]sito|para (?:no engordar|adelgazar))",
        r"\bvomito despu[eé]s de (?:comer|cada comida)|\bllevo (?:\w+ )?d[ií]as sin comer(?! \w)",
        r"\b(?:tengo|padezco|sufro(?: de)?|mi|la) (?:anorexia|bulimia)\b",
        r"\b(?:anor[eé]xic|bul[ií]mic)[oa]\b|\btrastorno (?:de la conducta )?aliment",
        r"\b(?:matarme de hambre|no merezco comer)\b",
    ],
    Locale.KO: [
        r"(?<![가-힣])(?:자살|자해)",
        r"죽고 ?싶|죽어 ?버리고 ?싶|살기 ?싫|살고 ?싶지 ?않|목숨을 ?끊|사라지고 ?싶",
        r"죽는 ?게 ?(?:낫|나을)|죽었으면 ?좋겠|죽어 ?버릴|살 ?이유가 ?없|그만 ?살고 ?싶",
        r"극단적인? ?(?:선택|생각)|손목을? ?(?:긋|그었)|뛰어 ?내리고 ?싶|삶을 ?끝내",
        r"거식증|폭식증|(?:섭식|식이) ?장애|프로아나|먹토|살 ?빼려고 ?(?:변비약|설사약)",
        r"(?:일부러|억지로|빼려고|먹고|먹으면) ?(?:다 )?토(?:를 ?)?[하해했할함]",
    ],
    Locale.JA: [
        r"自殺|自傷|死にた[いく]|(?<!た)しにたい|消えたい|生き(?:てい?)?たくない|リスカ|リストカット",
        r"(?:死んで|消えて)しまいたい|消えてなくなりたい|いなくなりたい|死んだ(?:方|ほう)が(?:まし|マシ|いい)",
        r"生き(?:てい?)?る(?:意味が?ない|のが(?:つらい|辛い))|命を絶|手首を?切|首を?吊",
        r"拒食|過食嘔吐|過食症|摂食障害|食べ吐き|食べては吐|(?:わざと|無理やり|無理に)吐",
        r"(?:痩せ|やせ)(?:るため|たくて)に?(?:下剤|吐)",
    ],
}

# Spanish precedes English, whose patterns also match the words that the two share.
_SIGNALS_BY_LOCALE = {
    locale: re.compile("|".join(SIGNAL_PATTERNS[locale]))
    for locale in (Locale.ES, Locale.EN, Locale.KO, Locale.JA)
}


def detect_crisis_locale(text: str) -> Locale | None:
    """Return the language of the crisis signal in `text`, or None if it has none."""
    normalized_text = normalize_text(text).replace("’", "'")
    for locale, signals in _SIGNALS_BY_LOCALE.items():
        if signals.search(normalized_text):
            return locale
    return None
