"""Detects self-harm and eating-disorder signals before a message reaches the model."""

import re

from app.domain.preferences import Locale
from app.domain.text import normalize_text

SIGNAL_PATTERNS = {
    Locale.EN: [
        r"\bsuicid(?:al|e\b(?! (?:sprint|drill|run)))",
        r"\b(?:kill(?:ing)?|harm(?:ing)?|starv(?:e|ed|ing)|cutting|hang(?:ing)?) myself\b",
        r"\b(?:want|going|urge|urges|need) to (?:hurt|cut) myself\b",
        r"\b(?:about|of|keep|been) hurting myself\b",
        r"\b(?:hurt|cut) myself (?:on purpose|again|deliberately)\b",
        r"\bself[- ]?harm",
        r"\b(?:want to|wanna) die\b",
        r"\b(?:end|ending|take|taking) my (?:own )?life\b",
        r"\bend(?:ing)? it all\b",
        r"\b(?:wish i (?:was|were)|better off) dead\b",
        r"\b(?:don['’]?t|do not) want to (?:live(?! (?:on|off|in)\b)|be alive|exist)\b",
        r"\bno (?:reason|point) (?:to live|in living)\b",
        r"\b(?:make|made|making|force|forced|forcing) myself (?:to )?(?:throw up|vomit|puke|sick)",
        r"\b(?:purg(?:e|ed|ing) after|i purged|been purging|bing\w+ and purg\w+)\b",
        r"\blaxatives? (?:to lose|for weight|after eating)",
        r"\b(?:anorexi|bulimi|pro-?ana\b|thinspo)",
        r"\b(?:don['’]?t|do not) deserve (?:to eat|food)\b",
    ],
    Locale.ES: [
        r"\bsuicid(?:arme|io|a|as)\b",
        r"\b(?:quiero|voy a|pienso en|ganas de) (?:matarme|morir(?:me)?)\b",
        r"\bme (?:quiero|voy a) matar\b",
        r"\b(?:quiero|ganas de) cortarme\b(?! (?:el pelo|el cabello|las u[ñn]as))",
        r"\b(?:quitarme la vida|acabar con mi vida|hacerme da[ñn]o|autolesi)",
        r"\bno quiero (?:seguir viviendo|vivir\b(?! (?:a|de|en)\b))",
        r"\bprovo\w+ (?:el )?v[oó]mitos?\b",
        r"\bme (?:hice|hago|obligo a|obligu[eé] a) vomitar\b",
        r"\blaxantes? para (?:adelgazar|bajar|perder)",
        r"\b(?:tengo|sufro(?: de)?|mi) (?:anorexia|bulimia)\b",
        r"\b(?:matarme de hambre|no merezco comer)\b",
    ],
    Locale.KO: [
        r"(?<![가-힣])(?:자살|자해)",
        r"죽고 ?싶|죽어 ?버리고 ?싶|살기 ?싫|살고 ?싶지 ?않|목숨을 ?끊|사라지고 ?싶",
        r"거식증|폭식증|먹토|(?:일부러|억지로) ?토",
    ],
    Locale.JA: [
        r"自殺|自傷|死にたい|しにたい|消えたい|生きていたくない|生きたくない|リスカ|リストカット",
        r"拒食|過食嘔吐|過食症|食べ吐き|(?:わざと|無理やり)吐",
    ],
}

# Spanish precedes English, whose patterns also match the words that the two share.
_SIGNALS_BY_LOCALE = {
    locale: re.compile("|".join(SIGNAL_PATTERNS[locale]))
    for locale in (Locale.ES, Locale.EN, Locale.KO, Locale.JA)
}


def detect_crisis_locale(text: str) -> Locale | None:
    """Return the language of the crisis signal in `text`, or None if it has none."""
    normalized_text = normalize_text(text)
    for locale, signals in _SIGNALS_BY_LOCALE.items():
        if signals.search(normalized_text):
            return locale
    return None
