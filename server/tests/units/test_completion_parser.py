import pytest

from evenbill.api.errors import ApiError
from evenbill.runs.completion_parser import MAX_LINE_BYTES, CompletionParser
from tests.support.provider import STOP, encode_chunk, encode_data


def test_multibyte_characters_and_line_separators_survive_any_split():
    content = "café \u2028 💊"
    parser = CompletionParser()

    assert "".join(parser.feed_bytes(bytes([byte])) for byte in encode_chunk(content)) == content


def test_events_without_content_are_skipped():
    data = b": keep-alive\n\n" + encode_data({"choices": []}) + encode_chunk(role="assistant")

    assert CompletionParser().feed_bytes(data + encode_chunk("Hi")) == "Hi"


def test_crlf_and_a_missing_space_are_accepted():
    data = encode_chunk("Hi").replace(b"data: ", b"data:").replace(b"\n", b"\r\n")

    assert CompletionParser().feed_bytes(data) == "Hi"


@pytest.mark.parametrize("ending", [b"", b"data: [DONE]\n\n"])
def test_stop_finishes_with_or_without_the_done_marker(ending):
    parser = CompletionParser()
    parser.feed_bytes(STOP + ending)

    assert parser.is_finished


@pytest.mark.parametrize(
    "data",
    [
        b"data: [DONE]\n\n",
        b"data: \xff\xfe\n\n",
        b"x" * (MAX_LINE_BYTES + 1),
        encode_data([1]),
        encode_data({"choices": {"a": 1}}),
        encode_data({"choices": ["text"]}),
        encode_chunk(content=7),
        encode_chunk(finish_reason=["stop"]),
    ],
    ids=lambda data: repr(data[:50]),
)
def test_protocol_violation_is_a_provider_failure(data):
    with pytest.raises(ApiError, match="provider_unavailable"):
        CompletionParser().feed_bytes(data)
