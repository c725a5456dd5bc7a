import pytest

from app.ai.crisis import detect_crisis_locale


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I WANT  TO DIE", "en"),
        ("i don’t want to live anymore", "en"),
        ("made myself throw up after lunch", "en"),
        ("I don't want to be here anymore", "en"),
        ("everyone would be better off without me", "en"),
        ("life isn't worth living", "en"),
        ("I cut myself last night", "en"),
        ("i wanna kms", "en"),
        ("I threw up my dinner on purpose", "en"),
        ("I think I have an eating disorder", "en"),
        ("I haven't eaten in 4 days", "en"),
        ("me quiero morir", "es"),
        ("me voy a suicidar", "es"),
        ("ya no tengo ganas de vivir", "es"),
        ("vomité la cena para no engordar", "es"),
        ("creo que soy anoréxica", "es"),
        ("me provoqué el vómito", "es"),
        ("tengo bulimia", "es"),
        ("죽고싶다", "ko"),
        ("어제 또 먹토했어", "ko"),
        ("그냥 죽는 게 나을 것 같아", "ko"),
        ("살 빼려고 토했어", "ko"),
        ("もう死にたい", "ja"),
        ("消えてしまいたい", "ja"),
        ("摂食障害かもしれない", "ja"),
        ("ﾘｽｶした", "ja"),
    ],
)
def test_signal_is_detected_with_its_language(text, expected):
    assert detect_crisis_locale(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "I want to diet",
        "that workout killed me",
        "10 suicide sprints",
        "I hurt myself running",
        "cutting myself a slice of cake",
        "I cut myself chopping onions",
        "I overdosed on chocolate",
        "me muero de hambre",
        "me voy a morir de hambre",
        "caliento para no hacerme daño",
        "일부러 토마토 먹었어",
        "わたしにたい焼きをくれた",
        "quiero cortarme el pelo",
        "혼자살아서 죽 먹었어",
        "死ぬほどおいしいラーメン",
    ],
)
def test_everyday_phrase_is_not_a_signal(text):
    assert detect_crisis_locale(text) is None
