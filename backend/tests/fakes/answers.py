"""Builders for the canned model's answers."""

ENTRY_DEFAULTS = {"confidence": 0.9, "days_ago": 0, "time": None}


def build_answer(*entries, **overrides):
    return {"entries": entries, "reply": "Nice.", "suggestions": [], "actions": [], **overrides}


def build_water_answer(amount=2, **overrides):
    return {**ENTRY_DEFAULTS, "kind": "water", "amount": amount, "unit": "glass", **overrides}


def build_weight_answer(amount=65, **overrides):
    return {**ENTRY_DEFAULTS, "kind": "weight", "amount": amount, "unit": "kg", **overrides}


def build_workout_answer(**overrides):
    return {
        **ENTRY_DEFAULTS,
        "kind": "workout",
        "name": "Run",
        "standard_name": "running",
        "met": 9.5,
        "minutes": 30,
        "distance": None,
        "distance_unit": None,
        "sets": None,
        "reps": None,
        "stated_kcal": None,
        **overrides,
    }
