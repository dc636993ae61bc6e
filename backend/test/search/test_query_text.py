import json

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from test.support.search import find_matches
from topcard.search import corpus, lexemes
from topcard.search.schemas import MAX_QUERY_LENGTH

FRAGMENTS = [
    *("'", '"', "“", "\\", ":", ":*", "&", "|", "!", "<->", "(", ")", "{", "%", "_", "\x00", "?"),
    *("\ud800", "\u0301", "ﷺ", "İ", "ſubject:", "東京", "いつ", "from:", "to:", "has:attachment"),
    *(
        "secret",
        "sec",
        "rent",
        "when is",
        "how much",
        "who",
        "last month",
        "last 999 years",
        " OR ",
    ),
]
QUERY_TEXTS = st.lists(
    st.sampled_from([*FRAGMENTS, " ", " "]) | st.text(max_size=6), max_size=8
).map("".join)


def post_text(user, path, text):
    headers = {**user.headers, "Content-Type": "application/json"}
    return user.client.post(path, content=json.dumps({"text": text}), headers=headers)


def test_no_text_causes_an_error_or_returns_mail_of_another_user(user, other_user, monkeypatch):
    # Both users share a lexeme prefix, and a full sample sends queries to the GIN index too.
    monkeypatch.setattr(lexemes, "urlsafe_b64encode", lambda _content: b"same")
    monkeypatch.setattr(corpus, "SAMPLE_SIZE", 1)
    user.receive_email(subject="Own", text="The rent is $5 on Friday. 東京")
    other_user.receive_email(subject="Secret", text="The secret rent is $7 on Monday. 東京")

    @settings(max_examples=120, suppress_health_check=list(HealthCheck))
    @given(QUERY_TEXTS, st.sampled_from(["/search/matches", "/search/queries"]))
    def check_text(text, path):
        response = post_text(user, path, text)

        assert response.status_code == (422 if "\ud800" in text else 200)
        assert other_user.account_id not in response.text

    check_text()


def test_text_past_the_limit_is_refused_with_the_limit(user):
    response = post_text(user, "/search/queries", "x" * (MAX_QUERY_LENGTH + 1))

    assert response.status_code == 422
    assert f"at most {MAX_QUERY_LENGTH} characters" in response.json()["message"]


def test_text_without_words_matches_nothing(user):
    user.receive_email()

    assert find_matches(user, ' "" from: ?! ') == []
