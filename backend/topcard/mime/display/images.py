"""Decides what each image URL of a body becomes."""

import re
from base64 import b64encode
from collections.abc import Iterable
from urllib.parse import unquote

from topcard.mime.types import Attachment

MAX_INLINE_IMAGE_BYTES = 6_000_000
"""The total per body. An image past it is listed as an attachment instead."""

# SVG is excluded because it can reference remote content.
_IMAGE_TYPE = r"image/(?:png|jpe?g|pjpeg|gif|webp|bmp|avif|heic)"
_DATA_URL = re.compile(rf"data:{_IMAGE_TYPE};base64,[a-z0-9+/=\s]*", re.IGNORECASE)
_REMOTE_URL = re.compile(r"(?:https?:)?//(.+)", re.IGNORECASE | re.DOTALL)


class ImageResolver:
    """Maps the URLs of one body, and records what it embedded and what it blocked."""

    def __init__(self, attachments: Iterable[Attachment], *, allows_remote: bool) -> None:
        self.has_remote_images = False
        self.embedded_content_ids: set[str] = set()
        self._allows_remote = allows_remote
        self._remaining_bytes = MAX_INLINE_IMAGE_BYTES
        self._images = {
            attachment.content_id: attachment
            for attachment in attachments
            if attachment.content_id and re.fullmatch(_IMAGE_TYPE, attachment.content_type)
        }

    def resolve_url(self, url: str) -> str | None:
        """Return the URL to load, or None when nothing may be loaded."""
        url = url.strip()
        if url[:4].lower() == "cid:":
            return self._embed_image(unquote(url[4:]))
        if _DATA_URL.fullmatch(url):
            return url
        if remote_url := _REMOTE_URL.fullmatch(url):
            self.has_remote_images = True
            # Both phone platforms refuse cleartext HTTP.
            return f"https://{remote_url.group(1)}" if self._allows_remote else None
        return None

    def is_blocked(self, url: str) -> bool:
        return bool(_REMOTE_URL.fullmatch(url.strip())) and self.resolve_url(url) is None

    def _embed_image(self, content_id: str) -> str | None:
        image = self._images.get(content_id)
        if image is None or len(image.content) > self._remaining_bytes:
            return None
        self._remaining_bytes -= len(image.content)
        self.embedded_content_ids.add(content_id)
        return f"data:{image.content_type};base64,{b64encode(image.content).decode()}"
