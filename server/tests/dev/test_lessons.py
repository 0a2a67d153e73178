import pytest

from askolotl.ask.arithmetic import evaluate_expression
from askolotl.schemas import AgeBracket, Language, Mode
from dev.fixtures import LESSONS, MESSAGES, MathExercise
from tests.dev.conversation import Conversation, read_app_data

TUTOR_STARTERS = read_app_data("chat/logic/tutor-starters.json")
TUTOR_MODES = [Mode.MATH, Mode.READING, Mode.SCIENCE, Mode.HISTORY]


def get_correct_attempt(exercise, language):
    if isinstance(exercise, MathExercise):
        return str(evaluate_expression(exercise.expression))
    return exercise.correct_choice[language]


def get_incorrect_attempt(exercise, language):
    return "999" if isinstance(exercise, MathExercise) else exercise.incorrect_choice[language]


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("age_bracket", AgeBracket)
@pytest.mark.parametrize("mode", TUTOR_MODES)
class TestEveryLesson:
    @pytest.fixture
    def lesson(self, mode, age_bracket):
        return LESSONS[mode][age_bracket]

    @pytest.fixture
    def conversation(self, dev_client, mode, age_bracket, language):
        return Conversation(dev_client, language, age_bracket, mode)

    def test_each_starter_in_the_app_opens_its_exercise(
        self, conversation, lesson, mode, age_bracket, language
    ):
        for starter, exercise in zip(TUTOR_STARTERS[mode][age_bracket], lesson, strict=True):
            text = conversation.send_message(starter[language])["text"]

            assert text == f"{exercise.introduction[language]}\n\n{exercise.question[language]}"

    def test_correct_attempts_finish_the_lesson(self, conversation, lesson, language):
        conversation.send_message(lesson[0].starter[language])

        for exercise in lesson:
            text = conversation.send_message(get_correct_attempt(exercise, language))["text"]
            assert text.startswith(MESSAGES.correct_attempt[language])

        assert text.endswith(MESSAGES.lesson_finished[language])

    def test_gives_a_hint_after_one_miss_and_the_solution_after_two(
        self, conversation, lesson, language
    ):
        conversation.send_message(lesson[0].starter[language])

        for exercise in lesson:
            attempt = get_incorrect_attempt(exercise, language)
            assert exercise.hint[language] in conversation.send_message(attempt)["text"]
            assert exercise.solution[language] in conversation.send_message(attempt)["text"]


def test_a_hint_request_is_not_a_miss(dev_client):
    conversation = Conversation(dev_client, mode="math")
    hint_request = conversation.send_message("Help me add")["suggestions"][0]
    conversation.send_message(hint_request)

    reply = conversation.send_message("8")

    assert reply["text"].startswith(MESSAGES.first_miss[Language.EN])


def test_accepts_an_attempt_in_the_childs_own_words(dev_client):
    conversation = Conversation(dev_client, mode="science")
    conversation.send_message("Will it sink or float?")

    reply = conversation.send_message("i think the CORK does")

    assert reply["text"].startswith(MESSAGES.correct_attempt[Language.EN])


def test_offers_starters_for_an_unknown_problem(dev_client):
    reply = Conversation(dev_client, mode="math").send_message("what is 17 times 31")

    assert reply["suggestions"] == ["Help me add", "Help me take away"]
