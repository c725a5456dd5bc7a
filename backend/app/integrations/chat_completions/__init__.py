"""The `LanguageModel` adapter for OpenAI-compatible Chat Completions servers."""
