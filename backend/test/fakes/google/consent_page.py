"""The fake consent page, which is also the test-login chooser."""

from collections.abc import Mapping
from html import escape
from pathlib import Path
from string import Template

from test.fakes.google.mailbox import Mailbox
from test.fakes.google.oauth import OAuthServer
from test.fakes.google.wire import Request, Response
from topcard.google.interfaces import CALENDAR_SCOPE, GMAIL_MODIFY_SCOPE, GMAIL_SETTINGS_SCOPE

PAGE_TEMPLATE = Template(Path(__file__).with_name("consent_page.html").read_text(encoding="utf-8"))
SCOPE_DESCRIPTIONS = {
    GMAIL_MODIFY_SCOPE: "Read, organise and send your email",
    GMAIL_SETTINGS_SCOPE: "Create filters in your email settings",
    CALENDAR_SCOPE: "View and edit your calendar events",
}


def handle_consent_request(
    request: Request, oauth: OAuthServer, mailboxes: Mapping[str, Mailbox]
) -> Response:
    if request.method == "GET":
        page = _render_page(request, mailboxes)
        return Response(200, page.encode(), {"Content-Type": "text/html; charset=utf-8"})
    form = request.read_form()
    if form.get("decision") == ["allow"] and form.get("address", [""])[0] in mailboxes:
        location = oauth.grant_consent(request, form["address"][0], form.get("scope", []))
    else:
        location = oauth.refuse_consent(request)
    return Response(303, headers={"Location": location})


def _render_page(request: Request, mailboxes: Mapping[str, Mailbox]) -> str:
    # Without a hint, preselect a mailbox that is not linked yet: the likely choice when adding one.
    unlinked_addresses = [address for address, box in mailboxes.items() if not box.refresh_tokens]
    candidates = [request.get_parameter("login_hint"), *unlinked_addresses, *mailboxes]
    selected_address = next((address for address in candidates if address in mailboxes), None)
    return PAGE_TEMPLATE.substitute(
        mailboxes="".join(
            _render_mailbox(mailbox, is_selected=address == selected_address)
            for address, mailbox in mailboxes.items()
        ),
        scopes="".join(
            _render_scope(scope)
            for scope in request.get_parameter("scope").split()
            if scope in SCOPE_DESCRIPTIONS
        ),
    )


def _render_mailbox(mailbox: Mailbox, *, is_selected: bool) -> str:
    address = escape(mailbox.address)
    return f"""
      <label>
        <span class="avatar" aria-hidden="true">{escape(mailbox.name[:1])}</span>
        <span class="text"><b>{escape(mailbox.name)}</b><small>{address}</small></span>
        <input type="radio" name="address" value="{address}" {"checked" if is_selected else ""}>
      </label>"""


def _render_scope(scope: str) -> str:
    return f"""
      <label>
        <span class="text">{SCOPE_DESCRIPTIONS[scope]}</span>
        <input type="checkbox" name="scope" value="{scope}" checked>
      </label>"""
