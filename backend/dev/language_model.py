from app.integrations.http_client import create_http_client
from app.integrations.language_model import (
    ChatCompletionsModel,
    LanguageModel,
    LanguageModelSettings,
)
from dev.config import DevSettings
from dev.keyword_model.model import KeywordModel


def choose_language_model(settings: DevSettings) -> LanguageModel:
    if settings.llm_base_url is None:
        return KeywordModel()
    return ChatCompletionsModel(LanguageModelSettings(), create_http_client())
