import pytest

from evenbill.api.errors import ApiError
from evenbill.runs.output import OutputSplitter

TEXT = "If 1 < 2, see <results> or <res.\n"
OUTPUT = TEXT + '<result>{"note": "a </result> and a <result> in a string"}</result>\n'


@pytest.mark.parametrize("chunk_length", [1, 2, 3, 5, 7, 11, len(OUTPUT)])
def test_chunk_boundaries_do_not_change_the_text_or_the_result(chunk_length):
    splitter = OutputSplitter()
    chunks = [OUTPUT[start : start + chunk_length] for start in range(0, len(OUTPUT), chunk_length)]

    assert "".join(map(splitter.feed_chunk, chunks)) == TEXT
    assert splitter.parse_result() == {"note": "a </result> and a <result> in a string"}


def test_possible_tag_start_is_held_back_until_it_is_ruled_out():
    splitter = OutputSplitter()

    assert [splitter.feed_chunk("See <re"), splitter.feed_chunk("d>")] == ["See ", "<red>"]


@pytest.mark.parametrize(
    "output",
    [
        "",
        "Text <resu",
        "<result></result>",
        "<result>{}",
        "<result>{}</result> Anything else?",
        "<result>{}</result><result>{}</result>",
        '<result>{"cents": NaN}</result>',
        f"<result>{'[' * 5000}{']' * 5000}</result>",
    ],
    ids=lambda output: output[:40],
)
def test_invalid_result_block_is_rejected(output):
    splitter = OutputSplitter()
    splitter.feed_chunk(output)

    with pytest.raises(ApiError, match="invalid_output"):
        splitter.parse_result()
