"""Builds the multipart upload for `messages.send`.

The library's own multipart encoder raises `UnicodeEncodeError` on a message with 8-bit content.
"""

import io
import json
import uuid

from googleapiclient.errors import MediaUploadSizeError
from googleapiclient.http import MediaIoBaseUpload

from topcard.google.endpoints import ApiRequest, ApiResource
from topcard.google.errors import InvalidRequestError


def build_send_request(messages: ApiResource, content: bytes, thread_id: str | None) -> ApiRequest:
    boundary = uuid.uuid4().hex
    metadata = json.dumps({"threadId": thread_id} if thread_id else {})
    prefix = (
        f"--{boundary}\r\nContent-Type: application/json\r\n\r\n{metadata}\r\n"
        f"--{boundary}\r\nContent-Type: message/rfc822\r\n\r\n"
    )
    body = b"".join([prefix.encode(), content, f"\r\n--{boundary}--\r\n".encode()])
    upload = MediaIoBaseUpload(io.BytesIO(body), f"multipart/related; boundary={boundary}")
    try:
        request = messages.send(userId="me", media_body=upload)
    except MediaUploadSizeError:
        message = f"content of {len(content)} bytes exceeds Gmail's upload limit"
        raise InvalidRequestError(message) from None
    request.uri = request.uri.replace("uploadType=media", "uploadType=multipart")
    return request
