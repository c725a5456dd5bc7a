"""Builders for the canned model's answers."""


def build_answer(*operations, **overrides):
    return {"operations": operations, "reply": "Nice.", "suggestions": [], **overrides}


def build_water_answer(glasses=2, **overrides):
    return {"action": "water", "glasses": glasses, **overrides}


def build_weight_answer(kg=65, **overrides):
    return {"action": "weight", "kg": kg, **overrides}


def build_workout_answer(**overrides):
    return {"action": "workout", "name": "Run", "english": "running", "minutes": 30, **overrides}


def build_item_answer(name="House special", **overrides):
    """The default name is not in the food catalog, so the item keeps its estimate."""
    return {
        "name": name,
        "unit": "described",
        "amount": 1,
        "grams": 100,
        "kcal": 200,
        "protein": 10,
        "carbs": 20,
        "fat": 8,
        "sugar": 4,
        **overrides,
    }


def build_meal_answer(*items, **overrides):
    return {"action": "meal", "items": items or [build_item_answer()], **overrides}


def build_fast_answer(action="fast_start", **overrides):
    return {"action": action, **overrides}


def build_period_answer(**overrides):
    return {"action": "period", **overrides}


def build_promise_answer(**overrides):
    return {"action": "promise", "name": "Stretch", "time": "22:00", **overrides}


def build_reference_answer(action, entry=0, **changes):
    """Return an amend, confirm, copy or delete operation."""
    return {"action": action, "entry": entry, **changes}


def build_fact(fact, replaces=None, category="other"):
    return {"action": "remember", "fact": fact, "category": category, "replaces": replaces}


def build_exercise_answer(name="Bench press", **overrides):
    return {"name": name, "sets": 3, "reps": 8, "kg": 80, **overrides}


def build_strength_answer(*exercises, **overrides):
    exercises = exercises or [build_exercise_answer()]
    return {"action": "workout", "name": "Push day", "exercises": exercises, **overrides}
