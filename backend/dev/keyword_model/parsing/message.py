from dataclasses import dataclass

from app.data.activities import Activity, find_activity
from app.domain.foods.foods import Food
from app.domain.preferences import Locale
from dev.keyword_model.parsing.annotated_text import AnnotatedText
from dev.keyword_model.parsing.clauses import Clause, Mood, split_clauses
from dev.keyword_model.parsing.quantities import ENERGY_UNITS, NUTRIENT_GRAMS, WEIGHT_UNITS
from dev.keyword_model.parsing.sentences import detect_language, parse_sentences
from dev.keyword_model.parsing.statements import Statement, split_statements
from dev.keyword_model.parsing.times import ClockTime

DETAIL_UNITS = (*ENERGY_UNITS, NUTRIENT_GRAMS, "g", "min", "km", "mi", "sets", "reps")


@dataclass(frozen=True)
class ParsedMessage:
    language: Locale
    sentences: list[AnnotatedText]
    promise_requests: list[AnnotatedText]
    clauses: list[Clause]
    """Those of the sentences that do not request a promise."""
    statements: list[Statement]

    def has_cue(self, name: str) -> bool:
        return any(sentence.has_cue(name) for sentence in self.sentences)

    def has_mood(self, mood: Mood) -> bool:
        return any(clause.mood is mood for clause in self.clauses)

    def list_statements(self, mood: Mood) -> list[Statement]:
        return [statement for statement in self.statements if statement.mood is mood]

    def list_subjects(self) -> list[object]:
        return [statement.subject for statement in self.statements if statement.subject]


def parse_message(text: str, default_language: Locale, today_weekday: int) -> ParsedMessage:
    language = detect_language(text, default_language)
    sentences = parse_sentences(text)
    promise_requests = list(filter(_is_promise_request, sentences))
    clauses, statements = [], []
    for sentence in sentences:
        if sentence not in promise_requests:
            sentence_clauses = split_clauses(sentence, language)
            clauses += sentence_clauses
            statements += split_statements(sentence_clauses, today_weekday)
    statements = _merge_details(statements)
    for statement in statements:
        statement.subject = statement.subject or _find_implied_activity(statement)
    return ParsedMessage(language, sentences, promise_requests, clauses, statements)


def _find_implied_activity(statement: Statement) -> Activity | None:
    if statement.find_quantity("steps"):
        return find_activity("walking")
    return find_activity("running") if statement.annotated_text.has_cue("race_distance") else None


def _is_promise_request(sentence: AnnotatedText) -> bool:
    has_time = sentence.find_value(ClockTime) is not None
    return sentence.has_cue("promise") or (has_time and sentence.has_cue("notification_request"))


def _merge_details(statements: list[Statement]) -> list[Statement]:
    """Attach "watch says 310 kcal" or "I think" to the statement before it."""
    merged: list[Statement] = []
    for statement in statements:
        if merged and _is_detail_of(statement, merged[-1]):
            described = merged[-2] if _ends_with_time_reference(merged) else merged[-1]
            described.quantities += statement.quantities
            described.is_hedged |= statement.is_hedged
        else:
            merged.append(statement)
    return merged


def _ends_with_time_reference(statements: list[Statement]) -> bool:
    """In "a shake after the gym", the activity is only a time reference."""
    match statements:
        case [*_, Statement(subject=Food()) as food, Statement(subject=Activity(), quantities=[])]:
            return food.annotated_text.has_cue_outside_mentions("time_reference")
    return False


def _is_detail_of(statement: Statement, previous: Statement) -> bool:
    if statement.subject or statement.mood is not previous.mood:
        return False
    if statement.find_quantity(*ENERGY_UNITS) and previous.find_quantity(*ENERGY_UNITS):
        return False
    is_lift = isinstance(previous.subject, Activity) and previous.subject.seconds_per_rep
    units = DETAIL_UNITS + WEIGHT_UNITS if is_lift else DETAIL_UNITS
    has_detail = statement.is_hedged or statement.find_quantity(*units) is not None
    return has_detail and statement.meal_type in (None, previous.meal_type)
