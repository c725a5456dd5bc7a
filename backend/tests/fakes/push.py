from app.integrations.push.sender import PushOutcome


class RecordingPushSender:
    """Accepts and records a push, unless `results_by_token` has another outcome or an error."""

    def __init__(self, clock):
        self._clock = clock
        self.results_by_token = {}
        self.tokens = []
        self.messages = []
        self.times = []

    async def send_push(self, token, message):
        result = self.results_by_token.get(token, PushOutcome.ACCEPTED)
        if isinstance(result, Exception):
            raise result
        if result == PushOutcome.ACCEPTED:
            self.tokens.append(token)
            self.messages.append(message)
            self.times.append(self._clock.now)
        return result
