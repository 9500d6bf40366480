"""An install that calls the API, and a push sender that records its messages."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from fastapi.testclient import TestClient

from tests.helpers import NOW
from tickertile.push.sender import PushMessage, PushResult

ALERT_ID = "00000000-0000-4000-8000-000000000001"


@dataclass
class Install:
    client: TestClient
    install_id: str = field(default_factory=lambda: str(uuid4()))

    @property
    def headers(self) -> dict[str, str]:
        return {"X-Install-Id": self.install_id}

    def post_device(self, **fields: Any) -> Any:
        defaults = {
            "installId": self.install_id,
            "pushToken": "token",
            "platform": "ios",
            "timeZone": "America/New_York",
            "entitlementExpiresAt": (NOW + timedelta(days=365)).isoformat(),
        }
        return self.client.post("/devices", json=defaults | fields)

    def put_alert(self, alert_id: str = ALERT_ID, **fields: Any) -> Any:
        body = {"symbol": "AAPL", "direction": "above", "target": 100} | fields
        return self.client.put(f"/alerts/{alert_id}", json=body, headers=self.headers)

    def delete(self, path: str) -> Any:
        return self.client.delete(path, headers=self.headers)

    def list_alerts(self) -> Any:
        return self.client.get("/alerts", headers=self.headers).json()

    def list_notifications(self) -> Any:
        return self.client.get("/notifications", headers=self.headers).json()

    def list_titles(self) -> list[str]:
        return [notification["title"] for notification in self.list_notifications()]


def register_install(client: TestClient, **fields: Any) -> Install:
    """Register a Supporter with a push token, unless `fields` say otherwise."""
    install = Install(client)
    install.post_device(**fields).raise_for_status()
    return install


@dataclass
class RecordingSender:
    result: PushResult = PushResult.DELIVERED
    messages: list[PushMessage] = field(default_factory=list)

    def send(self, messages: Sequence[PushMessage]) -> dict[UUID, PushResult]:
        self.messages.extend(messages)
        return {message.notification.id: self.result for message in messages}
