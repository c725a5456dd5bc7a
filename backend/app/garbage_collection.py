"""With Python's defaults, garbage collection takes a tenth of the API's CPU time under load."""

import gc

YOUNG_GENERATION_THRESHOLD = 20_000
"""Above the object count of the requests in flight, most of which reference counting frees."""


def tune_garbage_collector() -> None:
    """Call it after start-up: the objects that exist by then are never scanned again."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
