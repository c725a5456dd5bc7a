from app.domain.preferences import Locale

GENERIC_WORKOUT_NAMES = {
    Locale.EN: "Workout",
    Locale.ES: "Entrenamiento",
    Locale.KO: "운동",
    Locale.JA: "ワークアウト",
}
"""The name of an imported workout whose type is not in the activity table."""
