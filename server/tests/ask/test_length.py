import pytest
from hypothesis import given
from hypothesis import strategies as st

from askolotl.ask.length import get_length_bounds, measure_length, truncate_text
from askolotl.schemas import AgeBracket, Language


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        (Language.EN, [(40, 80), (80, 150), (150, 250)]),
        (Language.ES, [(40, 80), (80, 150), (150, 250)]),
        (Language.ZH, [(60, 130), (130, 240), (240, 400)]),
    ],
)
def test_bounds_grow_with_age(language, expected):
    assert [get_length_bounds(age_bracket, language) for age_bracket in AgeBracket] == expected


def test_chinese_length_counts_only_han_characters():
    assert measure_length("地球有 1 个月亮！", Language.ZH) == 6


@pytest.mark.parametrize(
    ("text", "max_length", "expected"),
    [
        ("One two. Three four.", 4, "One two. Three four."),
        ("One two. Three four. Five.", 4, "One two. Three four."),
        ("One two.\n\nThree four five.", 4, "One two."),
        ('It said "Hi!" Then it left.', 4, 'It said "Hi!"'),
        ("¡Hola! ¿Sabes qué es? Es agua.", 5, "¡Hola! ¿Sabes qué es?"),
        ("Look. Pi is 3.14 or so.", 5, "Look."),
        ("Look. The T. rex was big.", 4, "Look."),
        ("Look. Ask Dr. Seuss about it.", 4, "Look."),
        ("Look. Fish, e.g. cod, can swim.", 4, "Look."),
        ("Do this.\n1. Wash your hands.", 4, "Do this."),
        ("Do this.\n10. Wash your hands.", 4, "Do this."),
        ("Look. Mt. Everest is very tall.", 4, "Look."),
        ("Look. It was approx. 5 metres long.", 5, "Look."),
        ("Mira. En el 500 a. C. Roma era chica.", 6, "Mira."),
        ("Mira. En EE. UU. Nueva York es grande.", 5, "Mira."),
        ("One two, three four five", 2, "One two…"),
    ],
)
def test_truncates_at_a_sentence_end(text, max_length, expected):
    assert truncate_text(text, Language.EN, max_length) == expected


def test_truncates_chinese_after_the_closing_quotation_mark():
    assert truncate_text("它说：“你好！”然后就走了。", Language.ZH, 6) == "它说：“你好！”"


@pytest.mark.parametrize("mark", ".!?")
def test_truncates_chinese_at_half_width_punctuation(mark):
    assert truncate_text(f"地球很大{mark}月亮很小很小。", Language.ZH, 6) == f"地球很大{mark}"


@given(st.text("ab A.!\n重力。，", max_size=80), st.from_type(Language), st.integers(1, 10))
def test_result_is_a_prefix_within_the_limit(text, language, max_length):
    result = truncate_text(text, language, max_length)

    assert measure_length(result, language) <= max_length
    assert text.startswith(result.removesuffix("…"))
