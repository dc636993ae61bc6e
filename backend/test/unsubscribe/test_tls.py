"""httpx's real transport, redirected to a TLS server of the test's own on the loopback address."""

import asyncio
import ssl
from datetime import UTC, datetime

import httpx
import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from test.factories.newsletters import NEWSLETTER_HOST, UNSUBSCRIBE_URL
from test.fakes.unsubscribe import FakeUnsubscribeNetwork
from topcard.unsubscribe.one_click import post_one_click


class LoopbackTransport(httpx.AsyncHTTPTransport):
    def __init__(self, port, certificate_path):
        super().__init__(verify=ssl.create_default_context(cafile=certificate_path))
        self.port = port

    async def handle_async_request(self, request):
        request.url = request.url.copy_with(host="127.0.0.1", port=self.port)
        return await super().handle_async_request(request)


def write_self_signed_certificate(path, host):
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string(f"CN={host}")
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), serial_number=1)
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2120, 1, 1, tzinfo=UTC))
        .add_extension(x509.SubjectAlternativeName([x509.DNSName(host)]), critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_bytes = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path.write_bytes(certificate.public_bytes(pem) + key_bytes)


async def answer_request(reader, writer):
    await reader.readuntil(b"One-Click")
    writer.write(b"HTTP/1.1 204 No Content\r\n\r\n")
    writer.close()


async def post_to_loopback_server(certificate_path):
    server_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    server_context.load_cert_chain(certificate_path)
    async with await asyncio.start_server(
        answer_request, "127.0.0.1", ssl=server_context
    ) as server:
        port = server.sockets[0].getsockname()[1]
        network = FakeUnsubscribeNetwork()
        network.create_transport = lambda: LoopbackTransport(port, certificate_path)
        return await post_one_click(network, httpx.URL(UNSUBSCRIBE_URL))


@pytest.mark.parametrize(
    ("certificate_host", "outcome"),
    [(NEWSLETTER_HOST, "accepted"), ("other.example", "unreachable")],
)
def test_certificate_is_verified_against_the_host_name(tmp_path, certificate_host, outcome):
    certificate_path = tmp_path / "certificate.pem"
    write_self_signed_certificate(certificate_path, certificate_host)

    assert asyncio.run(post_to_loopback_server(certificate_path)) == outcome
