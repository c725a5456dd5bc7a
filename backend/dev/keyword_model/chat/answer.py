from dataclasses import dataclass, field
from datetime import date
from zlib import crc32

from app.ai.chat_context import ChatContext
from app.integrations.language_model import CompletionRequest
from app.services.chat.answer import ChatAnswer
from app.services.chat.operations.base import Operation
from app.services.chat.operations.delete import DeleteOperation
from dev.keyword_model.chat import replies
from dev.keyword_model.chat.commands import read_command
from dev.keyword_model.chat.corrections import read_correction, read_deletion
from dev.keyword_model.chat.entries import read_water, read_weight, read_workouts
from dev.keyword_model.chat.facts import read_facts
from dev.keyword_model.chat.habits import read_fast, read_period_days, read_promise
from dev.keyword_model.chat.meals import build_sample_meal, list_unknown_foods, read_meals
from dev.keyword_model.chat.phrases import Phrasebook
from dev.keyword_model.chat.questions import answer_question, read_query
from dev.keyword_model.chat.saved_foods import read_saved_food
from dev.keyword_model.chat.strength import read_strength_workout
from dev.keyword_model.parsing.clauses import Mood
from dev.keyword_model.parsing.message import ParsedMessage, parse_message


@dataclass
class ParseResult:
    reply: str
    operations: list[Operation] = field(default_factory=list)


def build_chat_answer(request: CompletionRequest) -> ChatAnswer:
    system_message, user_message = request.messages
    context = ChatContext.model_validate_json(system_message.text.rpartition("\n")[2])
    message = parse_message(user_message.text, context.locale, _get_weekday(context))
    variant_seed = crc32(user_message.text.encode()) + len(context.conversation) // 2
    phrases = Phrasebook(message.language, variant_seed)
    if user_message.jpeg_image:
        result = _read_caption(message, context, phrases)
    elif command := read_command(user_message.text, context):
        reply_key = "deletion" if command.action == "delete" else "command"
        result = ParseResult(phrases.format_phrase(reply_key), [command])
    elif workout := read_strength_workout(user_message.text, message.language):
        result = ParseResult(replies.comment_on_entries([workout], phrases), [workout])
    elif meal := read_saved_food(user_message.text, context, _get_weekday(context)):
        result = ParseResult(replies.comment_on_entries([meal], phrases), [meal])
    else:
        result = _read_change(message, context, phrases) or _read_log(message, context, phrases)
    return ChatAnswer(
        operations=result.operations,
        reply=result.reply,
        suggestions=[
            *replies.choose_suggestions(user_message.text, context, phrases),
            replies.choose_action(message, result.operations, context),
        ],
        language=message.language,
    )


def _get_weekday(context: ChatContext) -> int:
    _, iso_date, *_ = context.local_time.split()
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
        deletion = DeleteOperation(action="delete", entry=index)
        return ParseResult(phrases.format_phrase("deletion"), [deletion])
    if correction := read_correction(message, context):
        return ParseResult(phrases.format_phrase("command"), [correction])
    return None


def _read_log(message: ParsedMessage, context: ChatContext, phrases: Phrasebook) -> ParseResult:
    entries = _read_entries(message, context, phrases)
    facts = read_facts(message.clauses, context.memories)
    unknown_foods = list_unknown_foods(message.list_statements(Mood.DONE))
    answer = None if entries else answer_question(message, context, phrases)
    query = None if answer else read_query(message)
    reply = phrases.join_sentences(
        replies.comment_on_entries(entries, phrases) if entries else answer,
        phrases.format_phrase("query") if query else None,
        phrases.format_phrase("fact") if facts else None,
        phrases.format_phrase("unknown_food", name=unknown_foods[0]) if unknown_foods else None,
    )
    operations = [*entries, *facts, *filter(None, [query])]
    return ParseResult(reply or replies.respond_without_entries(message, phrases), operations)


def _read_entries(
    message: ParsedMessage, context: ChatContext, phrases: Phrasebook
) -> list[Operation]:
    statements = message.list_statements(Mood.DONE)
    entries: list[Operation | None] = [
        *map(read_fast, statements),
        *read_meals(statements, phrases),
        *map(read_water, statements),
        *read_workouts(statements, message.language),
        *(read_weight(statement, context.units) for statement in statements),
        *read_period_days(statements),
        *(read_promise(request, phrases) for request in message.promise_requests),
    ]
    return [entry for entry in entries if entry]
