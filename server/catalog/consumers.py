import logging
from typing import Any

from channels.generic.websocket import AsyncWebsocketConsumer
from redis import RedisError

from catalog.notifications import CATALOG_GROUP

logger = logging.getLogger(__name__)


class CatalogConsumer(AsyncWebsocketConsumer):
    """Forwards catalog notifications to one app, and ignores what the app sends."""

    groups = [CATALOG_GROUP]

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        try:
            await super().__call__(*args, **kwargs)
        except RedisError as error:
            # Redis may have lost the group membership, which the app restores by reconnecting.
            logger.warning("Closing a catalog socket because Redis is unavailable: %r", error)
            await self.close()

    async def catalog_changed(self, event: dict[str, str]) -> None:
        await self.send('{"type":"catalogChanged"}')
