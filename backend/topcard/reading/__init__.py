"""Reading a thread: bodies, the summary and attachments."""
