"""With Python's defaults, garbage collection takes a tenth of the API's CPU time under load."""

import gc

GENERATION_THRESHOLDS = (10_000, 1, 1)
"""Collections are rare, but soon reach the cycles that outlived a wait for the model."""


def tune_garbage_collector() -> None:
    """Call it after start-up: the objects that exist by then are never scanned again."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(*GENERATION_THRESHOLDS)
