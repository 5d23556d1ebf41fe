"""Tells connected apps, through the channel layer, that the published catalog changed."""

import asyncio
import logging

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from redis import RedisError

CATALOG_GROUP = "catalog"
SEND_TIMEOUT_SEC = 2

logger = logging.getLogger(__name__)


async def send_catalog_changed() -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    async with asyncio.timeout(SEND_TIMEOUT_SEC):
        await channel_layer.group_send(CATALOG_GROUP, {"type": "catalog.changed"})


def notify_catalog_changed() -> None:
    """Best effort: an app that misses the message sees the change at its next refresh."""
    try:
        async_to_sync(send_catalog_changed)()
    except (RedisError, TimeoutError) as error:
        logger.warning("The catalogChanged message was not sent: %r", error)
