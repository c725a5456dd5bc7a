from app.ai.json_schema import build_json_schema
from app.services.chat.answer import ChatAnswer
from tests.fuzz.value_generator import SchemaValidGenerator, ValueGenerator

ANSWER_COUNT = 40
FAULT_RATE = 0.04


async def test_generated_answers_break_no_route(client, language_model, random, list_failing_reads):
    generator = ValueGenerator(random, FAULT_RATE)

    for _ in range(ANSWER_COUNT):
        answer = generator.generate_value(build_json_schema(ChatAnswer))
        # If this answer is invalid, the retry gets the model's default answer.
        language_model.queue_answers(answer)
        assert (await client.send_chat("30 min, 150 kcal")).status_code == 200, ascii(answer)

    assert await list_failing_reads() == []


async def test_schema_valid_answer_needs_no_retry(client, language_model, random):
    generator = SchemaValidGenerator(random)

    for _ in range(ANSWER_COUNT):
        answer = generator.generate_value(build_json_schema(ChatAnswer))
        language_model.queue_answers(answer)
        assert (await client.send_chat()).status_code == 200, ascii(answer)

    assert len(language_model.requests) == ANSWER_COUNT
