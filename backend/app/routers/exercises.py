from typing import Annotated

from fastapi import APIRouter, Query

from app.data.exercises import load_exercises
from app.routers.dependencies import Claims, Context, ReadOnlyContext
from app.schemas.exercises import (
    ExerciseHistoryRead,
    ExerciseId,
    ExerciseRead,
    ExerciseRename,
    PerformanceRead,
    RenamedExerciseRead,
)
from app.services.strength import baselines, performances, renaming

router = APIRouter(prefix="/exercises", tags=["exercises"])


@router.get("")
async def list_exercises(_: Claims) -> list[ExerciseRead]:
    return [ExerciseRead.model_validate(exercise) for exercise in load_exercises()]


@router.get("/baselines")
async def list_baselines(context: ReadOnlyContext) -> list[PerformanceRead]:
    """Each exercise's best and last performance, both before the history window and in it."""
    return await baselines.list_baselines(context)


@router.get("/history")
async def get_exercise_history(
    context: ReadOnlyContext, exercise_id: Annotated[ExerciseId, Query(alias="exerciseId")]
) -> ExerciseHistoryRead:
    return await performances.get_exercise_history(context, exercise_id)


@router.post("/rename")
async def rename_exercise(context: Context, rename: ExerciseRename) -> RenamedExerciseRead:
    """Rename the user's own exercise in every workout. An existing name merges the two."""
    return await renaming.rename_exercise(context, rename)
