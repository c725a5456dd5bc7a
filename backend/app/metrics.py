"""The operators' Prometheus metrics. A label holds only a name from the source, never user data.

With `PROMETHEUS_MULTIPROC_DIR` set, each process writes its values to files in that directory,
and `app.metrics_exporter` serves them.
"""

from prometheus_client import Counter, Gauge, Histogram

REQUEST_BUCKETS = (0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30, 60)
MODEL_BUCKETS = (0.1, 0.25, 0.5, 1, 2, 3, 5, 10, 20, 30, 60)
JOB_BUCKETS = (0.1, 1, 5, 15, 30, 60, 120, 300)

HTTP_REQUESTS = Counter("haru_http_requests", "Finished requests.", ["method", "route", "status"])
HTTP_REQUEST_DURATION = Histogram(
    "haru_http_request_duration_seconds",
    "Time until the last byte of a response.",
    ["method", "route"],
    buckets=REQUEST_BUCKETS,
)

MODEL_QUEUED_CALLS = Gauge(
    "haru_model_queued_calls", "Model calls that wait for a slot.", multiprocess_mode="sum"
)
MODEL_QUEUE_DURATION = Histogram(
    "haru_model_queue_duration_seconds", "Time waited for a model slot.", buckets=MODEL_BUCKETS
)
MODEL_CALL_DURATION = Histogram(
    "haru_model_call_duration_seconds", "Time that a call held a slot.", buckets=MODEL_BUCKETS
)
MODEL_FAILURES = Counter("haru_model_failures", "Failed model calls.", ["answer_type", "code"])
MODEL_TOKENS = Counter("haru_model_tokens", "Tokens that the model server reported.", ["kind"])
CHAT_FIRST_OPERATION_DELAY = Histogram(
    "haru_chat_first_operation_seconds",
    "Time from asking for a model slot to the first complete operation of a streamed answer.",
    buckets=MODEL_BUCKETS,
)

JOB_QUEUE_DURATION = Histogram(
    "haru_job_queue_duration_seconds",
    "Time that a job waited in the broker.",
    ["kind"],
    buckets=JOB_BUCKETS,
)
JOB_LAG = Gauge(
    "haru_job_lag_seconds",
    "How long the oldest job had been due when the scheduler last ran.",
    multiprocess_mode="mostrecent",
)
SCHEDULER_LAST_RUN = Gauge(
    "haru_scheduler_last_run_timestamp_seconds",
    "When the scheduler last finished a run.",
    multiprocess_mode="max",
)
