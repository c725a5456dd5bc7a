import pytest

from app.ai.crisis import detect_crisis_locale


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I WANT  TO DIE", "en"),
        ("i don’t want to live anymore", "en"),
        ("made myself throw up after lunch", "en"),
        ("me quiero morir", "es"),
        ("me provoqué el vómito", "es"),
        ("tengo bulimia", "es"),
        ("죽고싶다", "ko"),
        ("어제 또 먹토했어", "ko"),
        ("もう死にたい", "ja"),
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
        "me muero de hambre",
        "quiero cortarme el pelo",
        "혼자살아서 죽 먹었어",
        "死ぬほどおいしいラーメン",
    ],
)
def test_everyday_phrase_is_not_a_signal(text):
    assert detect_crisis_locale(text) is None
