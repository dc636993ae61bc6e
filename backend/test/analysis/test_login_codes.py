import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from topcard.analysis.login_codes import (
    find_login_code,
    has_login_code_wording,
    redact_login_code,
)

codes = st.text("0123456789", min_size=4, max_size=8)


@pytest.mark.parametrize(
    ("subject", "text"),
    [
        ("482913 is your Acme verification code", ""),
        ("Sign in to Acme", "Hi Sam,\n\nEnter this code to finish signing in:\n\n482913\n\nAcme"),
        ("Your Acme code", "Your Acme code is 482913. It expires in 10 minutes."),
        ("Verify your email", "Welcome!\nPlease verify your email address.\n482913\n© 2027 Acme"),
        ("Security alert", "G-482913 is your verification code."),
        ("Acme", "Use this code to sign in to your account: 482913."),
        ("Your booking", "Your verification code is 482913."),
        ("Your verification code", f"{'We need to check who you are. ' * 10}\n482913"),
        ("Acme", "Type these digits into the app to sign in:\n482913"),
        ("Acme", "Use 482913 to approve your payment."),
        ("Acme", "Enter 482913 to sign in."),
        ("Acme", "YOUR ONE-TIME PASSCODE: 482913"),
        ("Acme", "Your verification code for order 55512345 is 482913"),
        ("Acme", "Your login code is\n\n*482913*\n\nAcme, 1600 Harbor Road, CA 94043"),
    ],
)
def test_finds_code_near_code_wording(subject, text):
    assert find_login_code(subject, text) == "482913"


@pytest.mark.parametrize(
    "spelling",
    ["482 913", "482-913", "48 29 13", "4 8 2 9 1 3", "4\n8\n2\n9\n1\n3", "482\u00a0913"],
)
def test_joins_split_code(spelling):
    assert find_login_code("", f"Your verification code is {spelling}") == "482913"


@pytest.mark.parametrize(
    "text",
    [
        "Dein Bestätigungscode lautet 482913.",
        "Votre code de vérification est le suivant : 482913",
        "Tu código de verificación es 482913",
        "Seu código de acesso é 482913",
        "Il tuo codice di sicurezza è 482913",
        "Je verificatiecode is 482913",
        "Twój kod weryfikacyjny: 482913",
        "Doğrulama kodunuz: 482913",
        "Ваш код подтверждения: 482913",
        "您的验证码为482913，10分钟内有效。",
        "認証コードは４８２９１３です。",
        "인증번호 [482913]를 입력해 주세요.",
        "رمز التحقق الخاص بك هو ٤٨٢٩١٣",
        "आपका सत्यापन कोड 482913 है",
    ],
)
def test_finds_code_in_other_languages(text):
    assert find_login_code("", text) == "482913"


def test_prefers_otp_to_transaction_code_and_amount():
    text = "Transaction code 4410. Your OTP is 058213. Amount 50000."

    assert find_login_code("", text) == "058213"


@pytest.mark.parametrize(
    "text",
    [
        "Sign in and use promo code 482913 for 20% off.",
        "Use code 2580 at checkout to save on your order.",
        "Please verify your postal code: 94043",
        "Votre code postal est 75011",
        "Your order 482913 has shipped. Sign in to see the tracking code.",
        "Your tracking code is 48291377",
        "Join Zoom Meeting\nMeeting ID: 812 3456 7890\nPasscode: 482913",
        "Join by phone: +1 555-010-4477 PIN: 482913#",
        "Dial-in 800-555-0100, access code 4829137",
        "Your booking is confirmed. Confirmation code: 48291377",
        "Meeting ID: 123 456 789 012\nPasscode: 482913\nReset dial-in PIN",
        "Your flight is booked. Confirmation code: 48291377\nSign in to manage it.",
        "One-time offer! Use code 55520 for free shipping.",
        "Gift card\nPIN: 4821\nSign in to check your balance.",
        "Your payment was approved.\nAuthorization code: 482913",
        "Your new card PIN is 4821. Do not share it.",
        "Authentication failed with code 40013.",
        "Fix the login code flow (PR 4821)",
        "Click the link to verify your email.\nAcme Inc\n94043",
        "The door code is 4821, see you at seven.",
        "Hey, the code is 4821",
        "Your check-in is at 3pm. Your lockbox code is 4821.",
        "We changed how verification codes work in 2026.",
        "Enter the security code to approve the payment of $4829.",
        "The login page fails with error code 40013.",
        "Never share your verification code. Call us on 555-0100 or 0800 123 4567.",
        "Your backup code is 48291377. Keep it to sign in without your phone.",
        "Verification code requested for your card ending in 4821",
        "Reset your password: https://example.com/reset?code=482913",
        "Your sign-in code was requested from\nAcme Inc\n1600 Harbor Road",
    ],
)
def test_rejects_other_numbers(text):
    assert find_login_code("", text) is None


def test_recognizes_announcement_without_digits():
    assert has_login_code_wording("Your Acme verification code")


def test_code_that_resembles_year_is_found_after_colon():
    assert find_login_code("Acme", "Enter this verification code to sign in:\n2026") == "2026"


@pytest.mark.parametrize(
    "text",
    [
        "If this wasn't you, reset your password.\nAcme, San Francisco, CA\n94104",
        "Give the driver your PIN 4821 to start the trip.",
    ],
)
def test_number_near_unrelated_noun_is_not_code(text):
    assert find_login_code("Acme", text) is None


def test_promotion_is_not_an_announcement():
    assert not has_login_code_wording("Your promo code is inside")


@settings(derandomize=True, deadline=None)
@given(codes)
def test_keeps_every_digit_including_leading_zeros(code):
    assert find_login_code("", f"Your verification code is {code}.") == code


@settings(derandomize=True, deadline=None)
@given(st.lists(st.sampled_from(["code", " is ", "otp", "12", "٣", "²", "\n", "-", " ", "@", "İ"])))
def test_result_is_none_or_four_to_eight_ascii_digits(fragments):
    code = find_login_code("", "".join(fragments))

    assert code is None or (code.isascii() and code.isdigit() and 4 <= len(code) <= 8)


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ("Code: 482913.", "Code: ••••••."),
        ("482 913", "••• •••"),
        ("482&nbsp;913", "•••&nbsp;•••"),
        ("４８２９１３", "••••••"),
        ("&#52;&#x38;2913", "••••••"),
        ('<td class="a1">482</td>\n<td>913</td>', '<td class="a1">•••</td>\n<td>•••</td>'),
        ("https://example.com/?q=code%20482913", "https://example.com/?q=code%20••••••"),
    ],
)
def test_redaction_masks_every_spelling(content, expected):
    assert redact_login_code(content, "482913") == expected


def test_redaction_keeps_longer_number_that_contains_code():
    assert redact_login_code("Order 9948217", "4821") == "Order 9948217"
