from tenacity import retry, retry_if_result, stop_after_delay, wait_fixed

TIMEOUT_SECONDS = 90

poll_until_truthy = retry(
    retry=retry_if_result(lambda result: not result),
    wait=wait_fixed(0.1),
    stop=stop_after_delay(TIMEOUT_SECONDS),
)
