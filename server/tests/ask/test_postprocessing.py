import pytest

from askolotl.ask.postprocessing import prepare_answer
from askolotl.ask.schemas import WordMeaning
from askolotl.errors import ModelError
from askolotl.llm.interface import AnswerInput, GeneratedAnswer
from askolotl.schemas import AgeBracket, Language, Mode


def build_answer(text="Text.", language=Language.EN, mode=Mode.ASK, **fields):
    question = AnswerInput(
        text="Why?", language=language, age_bracket=AgeBracket.AGES_5_TO_7, mode=mode
    )
    return prepare_answer(GeneratedAnswer(text=text, **fields), question)


def select_terms(text, *terms):
    words = tuple(WordMeaning(term=term, meaning="A meaning.") for term in terms)
    return [word.term for word in build_answer(text, word_meanings=words).word_meanings]


def test_closing_question_is_counted_but_never_cut():
    answer = build_answer("One two three four. " * 20, closing_question="What is next?")

    assert answer.text == ("One two three four. " * 19).strip() + "\n\nWhat is next?"


def test_repeated_closing_question_appears_once():
    assert (
        build_answer("Good. What next?", closing_question="What next?").text
        == "Good.\n\nWhat next?"
    )


def test_closing_question_over_the_limit_is_a_model_error():
    with pytest.raises(ModelError):
        build_answer(closing_question="word " * 81)


@pytest.mark.parametrize("text", [" ", "https://example.com"])
def test_empty_answer_is_a_model_error(text):
    with pytest.raises(ModelError):
        build_answer(text)


def test_links_are_removed_from_every_field():
    link = "See https://example.com"
    answer = build_answer(
        link,
        closing_question=f"{link} now?",
        word_meanings=(WordMeaning(term="See", meaning=link),),
        suggestions=(link,),
        context_summary=link,
    )

    assert "example" not in answer.join_text_fields()


@pytest.mark.parametrize(
    ("text", "term"),
    [
        ("Gravity pulls.", "gravity"),
        ("La ÓRBITA es curva.", "órbita"),
        ("A black hole is dense.", "black hole"),
        ("Massive stars have mass.", "mass"),
        ("地球有引力。", "引力"),
        ("细胞里有DNA分子。", "DNA"),
    ],
)
def test_keeps_a_term_that_occurs_in_the_text(text, term):
    assert select_terms(text, term) == [term]


@pytest.mark.parametrize("term", ["orbit", "mass", "ars", "a", ""])
def test_drops_a_term_that_is_not_a_word_of_the_text(term):
    assert select_terms("Massive stars, años.", term) == []


def test_keeps_three_distinct_terms():
    assert select_terms("a b c d", "a", "A", "b", "c", "d") == ["a", "b", "c"]


@pytest.mark.parametrize(
    ("mode", "expected"), [(Mode.ASK, ["A", "B"]), (Mode.ADVENTURE, ["A", "B", "C"])]
)
def test_keeps_distinct_suggestions_that_can_be_sent(mode, expected):
    suggestions = ("", "x" * 301, "A", "A", "B", "C", "D")

    assert build_answer(mode=mode, suggestions=suggestions).suggestions == expected


def test_summary_has_at_most_500_characters():
    assert len(build_answer(context_summary="x" * 600).context_summary) == 500
