"""The development entry of the worker, which hands in a stand-in push sender."""

import logging
from collections.abc import Sequence
from uuid import UUID

from tickertile.cli.processes import start_worker
from tickertile.push.sender import PushMessage, PushResult

logger = logging.getLogger("tickertile.dev")


class LoggingPushSender:
    """Records each push in the log. None reaches a phone, so the app collects it from the API."""

    def send(self, messages: Sequence[PushMessage]) -> dict[UUID, PushResult]:
        for message in messages:
            notification = message.notification
            logger.info(
                "Push to %s: %s: %s", message.platform, notification.title, notification.body
            )
        return {message.notification.id: PushResult.FAILED for message in messages}


if __name__ == "__main__":
    start_worker(LoggingPushSender())
