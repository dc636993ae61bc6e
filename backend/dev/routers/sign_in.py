"""The two pages of a development sign-in, served here so that a phone needs only one port."""

from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import HTMLResponse

from dev.environment import Environment
from test.fakes.google.fake import CONSENT_PATH
from test.fakes.google.wire import parse_request

# A browser cannot follow the app's deep link, so its popup posts the result to the opener.
FINISH_PAGE = """<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<link rel="icon" href="data:,">
<title>Signing in</title>
<body style="margin-top: 40vh; font: 600 17px system-ui; text-align: center">
<a>Return to Topcard</a>
<script>
  if (window.opener) {
    const result = Object.fromEntries(new URLSearchParams(location.search));
    window.opener.postMessage({ ...result, type: 'topcard-auth' }, '*');
    window.close();
  } else {
    location.href = document.querySelector('a').href = 'topcard://auth' + location.search;
  }
</script>
"""

router = APIRouter(prefix="/sign-in", include_in_schema=False)


@router.api_route("/consent", methods=["GET", "POST"])
async def forward_to_consent_page(environment: Environment, request: Request) -> Response:
    target = f"{CONSENT_PATH}?{request.url.query}"
    fake_request = parse_request(request.method, target, {}, await request.body())
    response = await run_in_threadpool(environment.google.handle_request, fake_request)
    return Response(response.body, response.status, response.headers)


@router.get("/finish")
def show_finish_page() -> HTMLResponse:
    return HTMLResponse(FINISH_PAGE)
