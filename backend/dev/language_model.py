from app.integrations.chat_completions.model import create_language_model
from app.integrations.chat_completions.settings import LanguageModelSettings
from app.integrations.language_model import LanguageModel
from dev.config import DevSettings
from dev.keyword_model.model import KeywordModel


def choose_language_model(settings: DevSettings) -> LanguageModel:
    if settings.llm_base_url is None:
        return KeywordModel(chunk_interval_seconds=settings.keyword_chunk_seconds)
    return create_language_model(LanguageModelSettings())
