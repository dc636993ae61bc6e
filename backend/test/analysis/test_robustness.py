import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from test.support.extractors import EXTRACTORS
from topcard.mime.limits import MAX_TEXT_LINE_COUNT
from topcard.mime.parser import parse_message

MAX_REPETITION_COUNT = 30


@pytest.mark.parametrize("name", EXTRACTORS)
@settings(derandomize=True, deadline=None, max_examples=40)
@given(data=st.data())
def test_extractor_accepts_any_text_without_raising(name, data):
    extractor = EXTRACTORS[name]
    fragments = st.sampled_from(extractor.fragments) | st.text(max_size=5)
    runs = data.draw(st.lists(st.tuples(fragments, st.integers(1, MAX_REPETITION_COUNT))))
    text = "".join(fragment * count for fragment, count in runs)

    extractor.run(text[: extractor.max_length])


def test_text_past_line_limit_is_truncated():
    message = parse_message(b"Subject: Log\n\n" + b"line\n" * (MAX_TEXT_LINE_COUNT + 1))

    assert len(message.text.splitlines()) == MAX_TEXT_LINE_COUNT
