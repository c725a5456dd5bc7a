"""The first chat message, which is written without the language model."""

from collections.abc import Collection
from dataclasses import dataclass

from babel.lists import format_list

from app.domain.account.tracking import Tracking
from app.domain.preferences import Locale, Preference
from app.locales.numbers import format_number


@dataclass(frozen=True)
class GreetingText:
    welcome: str
    focus: str
    target: str
    invitation: str
    wellbeing_invitation: str
    preferences: dict[Preference, str]


GREETING_TEXTS = {
    Locale.EN: GreetingText(
        welcome="Hi, I'm Haru. It's good to meet you!",
        focus="You'd like to {preferences}. We'll take it one day at a time.",
        target="Your daily target is {kcal} kcal. ",
        invitation="Just tell me what you eat, drink or do.",
        wellbeing_invitation="Just tell me how you slept and how you feel.",
        preferences={
            Preference.EAT_LESS_SUGAR: "eat less sugar",
            Preference.MOVE_MORE: "move more",
            Preference.DRINK_MORE_WATER: "drink more water",
            Preference.SLEEP_EARLIER: "sleep earlier",
            Preference.TRACK_CYCLE: "track your cycle",
            Preference.TRY_FASTING: "look at when you eat",
        },
    ),
    Locale.ES: GreetingText(
        welcome="Hola, soy Haru. ¡Qué gusto conocerte!",
        focus="Quieres {preferences}. Iremos día a día.",
        target="Tu objetivo diario es de {kcal} kcal. ",
        invitation="Cuéntame qué comes, bebes o haces.",
        wellbeing_invitation="Cuéntame cómo dormiste y cómo te sientes.",
        preferences={
            Preference.EAT_LESS_SUGAR: "tomar menos azúcar",
            Preference.MOVE_MORE: "moverte más",
            Preference.DRINK_MORE_WATER: "beber más agua",
            Preference.SLEEP_EARLIER: "acostarte antes",
            Preference.TRACK_CYCLE: "seguir tu ciclo",
            Preference.TRY_FASTING: "cuidar tus horarios de comida",
        },
    ),
    Locale.KO: GreetingText(
        welcome="안녕하세요, Haru예요. 만나서 반가워요!",
        focus="{preferences}에 관심이 있으시군요. 하루씩 함께해요.",
        target="하루 목표는 {kcal}kcal예요. ",
        invitation="먹고 마시고 움직인 일을 편하게 말해 주세요.",
        wellbeing_invitation="잠은 어땠는지, 기분은 어떤지 편하게 말해 주세요.",
        preferences={
            Preference.EAT_LESS_SUGAR: "당 줄이기",
            Preference.MOVE_MORE: "더 움직이기",
            Preference.DRINK_MORE_WATER: "물 더 마시기",
            Preference.SLEEP_EARLIER: "일찍 자기",
            Preference.TRACK_CYCLE: "주기 기록",
            Preference.TRY_FASTING: "식사 시간 관리",
        },
    ),
    Locale.JA: GreetingText(
        welcome="はじめまして、Haruです。よろしくお願いします！",
        focus="気になっているのは、{preferences}ですね。1日ずつ進めましょう。",
        target="1日の目標は{kcal}kcalです。",
        invitation="食べたものや運動を、気軽に話してください。",
        wellbeing_invitation="睡眠や気分のことを、気軽に話してください。",
        preferences={
            Preference.EAT_LESS_SUGAR: "糖分の量",
            Preference.MOVE_MORE: "運動",
            Preference.DRINK_MORE_WATER: "水分補給",
            Preference.SLEEP_EARLIER: "早寝",
            Preference.TRACK_CYCLE: "周期の記録",
            Preference.TRY_FASTING: "食事の時間",
        },
    ),
}


def build_greeting(
    locale: Locale,
    preferences: Collection[Preference],
    tracking: Tracking,
    calorie_target: int | None,
) -> str:
    text = GREETING_TEXTS[locale]
    phrases = [phrase for name, phrase in text.preferences.items() if name in preferences]
    lines = [text.welcome]
    if phrases:
        lines.append(text.focus.format(preferences=format_list(phrases, locale=locale)))
    invitation = text.invitation if tracking.meals else text.wellbeing_invitation
    if tracking.calories and calorie_target:
        kcal = format_number(calorie_target, locale)
        invitation = text.target.format(kcal=kcal) + invitation
    lines.append(invitation)
    return "\n".join(lines)
