from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from askolotl.ask.arithmetic import MAX_MAGNITUDE, evaluate_expression, parse_attempt
from askolotl.schemas import Language


@pytest.mark.parametrize(
    ("expression", "expected"),
    [
        ("2 + 3 * 4", "14"),
        ("(2 + 3) × 4", "20"),
        ("0.1 + 0.2", "3/10"),
        ("1/3 + 1/6", "1/2"),
        ("3/4 ÷ 1/2", "3/2"),
        ("3/4 / 1/2", "3/2"),
        ("12 ÷ 4 ÷ 3", "1"),
        ("5 − 8", "-3"),
        ("-2^2", "-4"),
        ("2^-2", "1/4"),
        (" 7 ", "7"),
    ],
)
def test_evaluates_exactly(expression, expected):
    assert evaluate_expression(expression) == Fraction(expected)


@pytest.mark.parametrize(
    "expression",
    [
        "",
        "1 +",
        "1/0",
        "7//2",
        "2(3)",
        "()",
        "...",
        "abs(1)",
        "2^0.5",
        "9^9^9",
        "9" * 19,
        "1+" * 50,
    ],
)
def test_rejects_invalid_or_unbounded_expression(expression):
    assert evaluate_expression(expression) is None


@given(st.text("0123456789+-*/^(). ÷", max_size=90))
def test_any_expression_gives_a_bounded_value_or_none(expression):
    value = evaluate_expression(expression)

    assert value is None or abs(value) <= MAX_MAGNITUDE


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("12", "12"),
        ("= 12", "12"),
        ("１２", "12"),
        ("＝１２。", "12"),
        ("012", "12"),
        ("12!", "12"),
        ("12.", "12"),
        ("12，", "12"),
        ("3。5", "7/2"),
        ("the  answer\nis 12", "12"),
        ("x = 12", "12"),
        ("3 x 4 = 12", "12"),
        ("It’s 12", "12"),
        ("I think it is 12?", "12"),
        ("¿Es 12?", "12"),
        ("答案是：12", "12"),
        ("是12吗？", "12"),
        ("0,5", "1/2"),
        ("0,500", "1/2"),
        (".5", "1/2"),
        ("1/2", "1/2"),
        ("1 / 2", "1/2"),
        ("½", "1/2"),
        ("1½", "3/2"),
        ("1 1/2", "3/2"),
        ("−3", "-3"),
        ("-1 1/2", "-3/2"),
        ("1,500", "1500"),
        ("1 500", "1500"),
        ("1.500", "3/2"),
        ("1,234.5", "2469/2"),
        ("1.000.000", "1000000"),
    ],
)
def test_parses_attempt_as_children_type_it(text, expected):
    assert parse_attempt(text, Language.EN) == {Fraction(expected)}


@pytest.mark.parametrize("text", ["1,500", "1.500"])
def test_spanish_separator_has_both_meanings(text):
    assert parse_attempt(text, Language.ES) == {Fraction(3, 2), 1500}


@pytest.mark.parametrize(
    "text", ["", "twelve", "not 12", "12 or 13", "what is 12 + 5", "5²", "1/0", "3万", "50%", "1 2"]
)
def test_does_not_guess_at_other_text(text):
    assert parse_attempt(text, Language.EN) == set()


@given(
    st.fractions(min_value=-10_000, max_value=10_000, max_denominator=1000), st.from_type(Language)
)
def test_expected_value_parses_back_to_itself(value, language):
    assert parse_attempt(str(value), language) == {value}


@given(st.text("0123456789０９٣½²-/., =", max_size=20), st.from_type(Language))
def test_any_attempt_has_at_most_two_values(text, language):
    assert len(parse_attempt(text, language)) <= 2
