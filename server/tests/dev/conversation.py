"""Sends messages to the development server as the app does."""

import json
from pathlib import Path
from uuid import uuid4

APP_MODULE_DIRECTORY = Path(__file__).parents[3] / "src" / "modules"


def read_app_data(relative_path):
    return json.loads((APP_MODULE_DIRECTORY / relative_path).read_bytes())


class Conversation:
    """A Premium thread that carries the context token and the adventure step between messages."""

    def __init__(self, client, language="en", age_bracket="5-7", mode="ask"):
        self._client = client
        self._fields = {"language": language, "ageBracket": age_bracket, "mode": mode}
        self._answer_count = 0

    def send_message(self, text, **fields):
        if self._fields["mode"] == "adventure":
            fields["adventureStep"] = self._answer_count
        body = {"installId": str(uuid4()), "premium": True, "text": text} | self._fields | fields
        reply = self._client.post("/ask", json=body).raise_for_status().json()
        self._fields["contextToken"] = reply["contextToken"]
        self._answer_count += 1
        return reply
