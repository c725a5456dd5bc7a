import json

from app.domain.errors import AppError, ErrorCode

COACH_ANSWER = {"message": "Worded by the model."}
REPORT_ANSWER = {"paragraphs": ["First.", "Second."], "suggestion": "Take a walk."}


class CoachModel:
    """Answers the prompts of jobs. `on_request` is awaited during each call."""

    def __init__(self):
        self.contexts = []
        self.is_available = True
        self.on_request = None

    async def complete_json(self, request, on_text):
        self.contexts.append(json.loads(request.messages[-1].text))
        if not self.is_available:
            raise AppError(ErrorCode.MODEL_UNAVAILABLE, "The model server answered HTTP 503.")
        if self.on_request:
            await self.on_request()
        return json.dumps(REPORT_ANSWER if request.schema_name == "ReportAnswer" else COACH_ANSWER)
