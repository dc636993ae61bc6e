"""Fields of bulk mail, for `SignedInUser.receive_email`."""

from test.factories.mail import build_authentication_headers

NEWSLETTER_HOST = "digest.example"
NEWSLETTER_ADDRESS = f"news@{NEWSLETTER_HOST}"
UNSUBSCRIBE_URL = f"https://{NEWSLETTER_HOST}/unsubscribe?token=a1"
UNSUBSCRIBE_MAILTO = f"mailto:leave@{NEWSLETTER_HOST}?subject=Remove%20me&body=List%2042"


def build_newsletter(*uris: str, is_one_click: bool = False) -> dict[str, object]:
    headers = {
        **build_authentication_headers(NEWSLETTER_HOST),
        "List-Unsubscribe": ", ".join(f"<{uri}>" for uri in uris),
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" if is_one_click else "",
    }
    return {"sender": f"Design Digest <{NEWSLETTER_ADDRESS}>", "headers": headers}
