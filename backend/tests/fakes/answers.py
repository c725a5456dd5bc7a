"""Builders for the canned model's answers."""

ENTRY_DEFAULTS = {"confidence": 0.9, "days_ago": 0, "time": None}


def build_answer(*entries, **overrides):
    return {
        "language": "en",
        "entries": entries,
        "corrections": [],
        "deletions": [],
        "facts": [],
        "reply": "Nice.",
        "suggestions": [],
        "actions": [],
        **overrides,
    }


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


def build_item_answer(name="House special", **overrides):
    """The default name is not in the food catalog, so the item keeps its estimate."""
    return {
        "name": name,
        "standard_name": name,
        "grams": 100,
        "is_amount_stated": True,
        "kcal": 200,
        "protein_g": 10,
        "carbs_g": 20,
        "fat_g": 8,
        "sugar_g": 4,
        "are_macros_stated": False,
        "stated_energy": None,
        "stated_unit": None,
        **overrides,
    }


def build_meal_answer(*items, **overrides):
    items = items or [build_item_answer()]
    return {**ENTRY_DEFAULTS, "kind": "meal", "meal_type": None, "items": items, **overrides}


def build_fast_answer(kind="fast_start", **overrides):
    return {"kind": kind, "days_ago": 0, "time": None, "plan": None, "hours": None, **overrides}


def build_period_answer(**overrides):
    return {"kind": "period", "days_ago": 0, "flow": "medium", **overrides}


def build_promise_answer(**overrides):
    return {
        "kind": "promise",
        "title": "Stretch",
        "time": "22:00",
        "repeat_days": [],
        "days_ahead": None,
        "mission": "none",
        **overrides,
    }


def build_correction(**overrides):
    optional_fields = ("item_index", "amount", "unit", "days_ago", "time", "meal_type")
    return {"entry_index": 0, **dict.fromkeys(optional_fields), **overrides}


def build_fact(fact, replaces_index=None):
    return {"fact": fact, "replaces_index": replaces_index}
