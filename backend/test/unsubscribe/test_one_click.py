"""The resolver and the transport are in memory, so no address here is ever contacted."""

import asyncio

import httpx
import pytest

from test.factories.newsletters import NEWSLETTER_HOST, UNSUBSCRIBE_URL
from test.fakes.unsubscribe import PUBLIC_ADDRESS, FakeUnsubscribeNetwork
from topcard.unsubscribe.one_click import post_one_click

PUBLIC_IPV6_ADDRESS = "2606:2800:21f:cb07:6820:80da:af6b:8b2c"


@pytest.fixture
def network():
    return FakeUnsubscribeNetwork()


@pytest.fixture
def endpoint(network):
    return network.endpoints[NEWSLETTER_HOST]


def run_post(network, **options):
    return asyncio.run(post_one_click(network, httpx.URL(UNSUBSCRIBE_URL), **options))


def test_request_is_the_rfc_8058_post(network, endpoint):
    run_post(network)

    [request] = endpoint.requests
    assert (request.method, request.url.raw_path) == ("POST", b"/unsubscribe?token=a1")
    assert request.content == b"List-Unsubscribe=One-Click"


def test_request_goes_to_the_checked_address_under_the_host_name(network, endpoint):
    run_post(network)

    [request] = endpoint.requests
    assert request.url.host == PUBLIC_ADDRESS
    assert request.extensions["sni_hostname"] == NEWSLETTER_HOST


@pytest.mark.parametrize(
    "address",
    [
        "0.0.0.0",
        "10.0.0.1",
        "100.64.0.1",
        "127.0.0.1",
        "169.254.0.1",
        "172.16.0.1",
        "192.0.0.100",
        "192.168.0.1",
        "224.0.1.1",
        "255.255.255.255",
        "::1",
        "::ffff:10.0.0.1",
        "64:ff9b::a00:1",
        "2001::a00:1",
        "2002:a00:1::1",
        "fc00::1",
        "fe80::1",
        "ff0e::1",
    ],
)
def test_one_non_public_address_refuses_the_host(network, endpoint, address):
    endpoint.addresses = [PUBLIC_ADDRESS, address]

    assert run_post(network) == "refused"
    assert endpoint.requests == []


def test_next_address_is_tried_after_a_failed_connection(network, endpoint):
    endpoint.addresses = [PUBLIC_IPV6_ADDRESS, PUBLIC_ADDRESS]
    endpoint.unreachable_addresses = [PUBLIC_IPV6_ADDRESS]

    assert run_post(network) == "accepted"


def test_host_that_refuses_every_connection_is_unreachable(network, endpoint):
    endpoint.unreachable_addresses = endpoint.addresses

    assert run_post(network) == "unreachable"


def test_unresolvable_host_is_unreachable(network, endpoint):
    endpoint.addresses = []

    assert run_post(network) == "unreachable"


@pytest.mark.parametrize(
    ("status_code", "outcome"),
    [(202, "accepted"), (403, "refused"), (429, "unreachable"), (500, "unreachable")],
)
def test_status_code_decides_the_outcome(network, endpoint, status_code, outcome):
    endpoint.status_code = status_code

    assert run_post(network) == outcome


def test_redirect_is_not_followed(network, endpoint):
    endpoint.status_code = 307
    endpoint.response_headers = {"Location": "/confirm"}

    assert run_post(network) == "refused"
    assert len(endpoint.requests) == 1


def test_cookie_is_not_sent_back(network, endpoint):
    endpoint.response_headers = {"Set-Cookie": "visitor=1"}

    run_post(network)
    run_post(network)

    assert "Cookie" not in endpoint.requests[1].headers


def test_response_body_is_not_read(network):
    class UnreadableBody(httpx.AsyncByteStream):
        def __aiter__(self):
            pytest.fail("The response body was read.")

    transport = httpx.MockTransport(lambda _: httpx.Response(200, stream=UnreadableBody()))
    network.create_transport = lambda: transport

    assert run_post(network) == "accepted"


def test_endpoint_that_never_answers_times_out(network):
    network.create_transport = lambda: httpx.MockTransport(lambda _: asyncio.Event().wait())

    assert run_post(network, timeout_seconds=0) == "unreachable"
