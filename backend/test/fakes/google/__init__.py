"""An HTTP-level fake of Google's OAuth and APIs. Start with `FakeGoogle`."""

from test.fakes.google.fake import FakeGoogle
from test.fakes.google.mailbox import Mailbox
from test.fakes.google.message import StoredMessage

__all__ = ["FakeGoogle", "Mailbox", "StoredMessage"]
