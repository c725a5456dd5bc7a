from dataclasses import dataclass, field
from datetime import date
from zlib import crc32

from app.ai.chat_answer import AnyEntryAnswer, ChatAnswer, CorrectionAnswer, FactAnswer
from app.ai.chat_context import ChatContext
from app.ai.chat_prompt import CHAT_INSTRUCTIONS
from app.domain.limits import MAX_ENTRIES_PER_MESSAGE, MAX_MESSAGE_LENGTH
from app.integrations.language_model import CompletionRequest
from dev.keyword_model.chat import replies
from dev.keyword_model.chat.corrections import read_correction, read_deletion
from dev.keyword_model.chat.entries import read_water, read_weight, read_workouts
from dev.keyword_model.chat.facts import read_facts
from dev.keyword_model.chat.habits import read_fast, read_period_days, read_promise
from dev.keyword_model.chat.meals import build_sample_meal, list_unknown_foods, read_meals
from dev.keyword_model.chat.phrases import Phrasebook
from dev.keyword_model.chat.questions import answer_question
from dev.keyword_model.parsing.clauses import Mood
from dev.keyword_model.parsing.message import ParsedMessage, parse_message


@dataclass
class ParseResult:
    reply: str
    entries: list[AnyEntryAnswer] = field(default_factory=list)
    corrections: list[CorrectionAnswer] = field(default_factory=list)
    deletions: list[int] = field(default_factory=list)
    facts: list[FactAnswer] = field(default_factory=list)


def build_chat_answer(request: CompletionRequest) -> ChatAnswer:
    system_message, *history, user_message = request.messages
    context = ChatContext.model_validate_json(system_message.text.removeprefix(CHAT_INSTRUCTIONS))
    message = parse_message(user_message.text, context.locale, _get_weekday(context))
    variant_seed = crc32(user_message.text.encode()) + len(history) // 2
    phrases = Phrasebook(message.language, variant_seed)
    if user_message.jpeg_image:
        result = _read_caption(message, context, phrases)
    else:
        result = _read_change(message, context, phrases) or _read_log(message, context, phrases)
    return ChatAnswer(
        language=message.language,
        entries=result.entries[:MAX_ENTRIES_PER_MESSAGE],
        corrections=result.corrections,
        deletions=result.deletions,
        facts=result.facts,
        reply=result.reply[:MAX_MESSAGE_LENGTH],
        suggestions=replies.choose_suggestions(message, context, phrases),
        actions=replies.choose_actions(message, result.entries, context),
    )


def _get_weekday(context: ChatContext) -> int:
    _, iso_date, _ = context.local_time.split()
    return date.fromisoformat(iso_date).isoweekday()


def _read_caption(message: ParsedMessage, context: ChatContext, phrases: Phrasebook) -> ParseResult:
    if entries := _read_entries(message, context, phrases):
        return ParseResult(phrases.format_phrase("photo_caption"), entries)
    return ParseResult(phrases.format_phrase("photo_sample"), [build_sample_meal(phrases)])


def _read_change(
    message: ParsedMessage, context: ChatContext, phrases: Phrasebook
) -> ParseResult | None:
    if message.has_cue("deletion"):
        index = read_deletion(message, context)
        if index is None:
            return ParseResult(phrases.format_phrase("nothing_to_change"))
        return ParseResult(phrases.format_phrase("deletion"), deletions=[index])
    if correction := read_correction(message, context):
        return ParseResult(phrases.format_phrase("correction"), corrections=[correction])
    return None


def _read_log(message: ParsedMessage, context: ChatContext, phrases: Phrasebook) -> ParseResult:
    entries = _read_entries(message, context, phrases)
    facts = read_facts(message.clauses, context.memories)
    unknown_foods = list_unknown_foods(message.list_statements(Mood.DONE))
    reply = phrases.join_sentences(
        # The context's metrics do not include this message's entries.
        replies.comment_on_entries(entries, context, phrases)
        if entries
        else answer_question(message, context, phrases),
        phrases.format_phrase("fact") if facts else None,
        phrases.format_phrase("unknown_food", name=unknown_foods[0]) if unknown_foods else None,
    )
    return ParseResult(
        reply or replies.respond_without_entries(message, phrases), entries, facts=facts
    )


def _read_entries(
    message: ParsedMessage, context: ChatContext, phrases: Phrasebook
) -> list[AnyEntryAnswer]:
    statements = message.list_statements(Mood.DONE)
    weekday = _get_weekday(context)
    entries: list[AnyEntryAnswer | None] = [
        *map(read_fast, statements),
        *read_meals(statements, phrases),
        *map(read_water, statements),
        *read_workouts(statements, message.language),
        *(read_weight(statement, context.units) for statement in statements),
        *read_period_days(statements),
        *(read_promise(request, weekday, phrases) for request in message.promise_requests),
    ]
    return [entry for entry in entries if entry]
