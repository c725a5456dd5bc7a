from app.integrations.push.sender import PushMessage, PushOutcome


class ConsolePushSender:
    async def send_push(self, token: str, message: PushMessage) -> PushOutcome:
        print(f"Push to {token}: {message.body}", flush=True)
        return PushOutcome.ACCEPTED
