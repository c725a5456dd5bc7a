import base64
import json

NOTIFICATION_PATH = "/billing/notifications/play-store"
PUSH_CLAIMS = {
    "iss": "https://accounts.google.com",
    "aud": "haru-push",
    "sub": "1",
    "email": "push@haru.test",
    "email_verified": True,
}


def build_push_body(notification):
    return {"message": {"data": base64.b64encode(json.dumps(notification).encode()).decode()}}
