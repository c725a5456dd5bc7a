from app.ai.label import LabelAnswer
from app.integrations.language_model import CompletionRequest


def build_label_answer(request: CompletionRequest) -> LabelAnswer:
    """The keyword model cannot see a photo, so it answers with a sample whose name says so."""
    return LabelAnswer(
        basis="per_serving",
        name="Sample label (photo not read)",
        serving_grams=40,
        serving_name="1 bar",
        kcal=180,
        protein=6,
        carbs=22,
        fat=7,
        sugar=9,
        fiber=3,
        sodium_mg=85,
    )
