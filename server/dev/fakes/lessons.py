"""Sample lessons: a hint after one miss, the solution after two, then the next exercise."""

from contextlib import suppress

from pydantic import BaseModel, ValidationError

from askolotl.ask.schemas import TopicTag
from askolotl.ask.tutoring import AttemptOutcome
from askolotl.llm.interface import AnswerInput, GeneratedAnswer
from askolotl.schemas import Language, Mode
from dev.fakes.matching import build_match_key, contains_keyword, measure_match
from dev.fixtures import LESSONS, MESSAGES, ChoiceExercise, Lesson, MathExercise

TOPIC_TAGS = {
    Mode.MATH: TopicTag.MATH,
    Mode.READING: TopicTag.LANGUAGE,
    Mode.SCIENCE: TopicTag.SCIENCE,
    Mode.HISTORY: TopicTag.HISTORY,
}


class LessonState(BaseModel):
    """The context summary. The first of `exercise_indexes` is the open exercise."""

    exercise_indexes: list[int]
    has_missed: bool = False


def build_lesson_step(question: AnswerInput) -> GeneratedAnswer:
    language = question.language
    lesson = _get_lesson(question)

    start_index = _find_starter_index(lesson, question.text)
    if start_index is not None:
        indexes = [*range(start_index, len(lesson)), *range(start_index)]
        return _open_next_exercise(question, indexes)

    state = _read_state(question.context_summary)
    if state is None:
        return _offer_starters(question, MESSAGES.unknown_lesson[language])

    exercise = lesson[state.exercise_indexes[0]]
    hint, solution = exercise.hint[language], exercise.solution[language]
    remaining_indexes = state.exercise_indexes[1:]
    match _get_outcome(question, exercise, state):
        case AttemptOutcome.CORRECT:
            feedback = _join_sentences(language, MESSAGES.correct_attempt[language], solution)
            return _open_next_exercise(question, remaining_indexes, feedback)
        case AttemptOutcome.REPEATED_MISS:
            feedback = _join_sentences(language, MESSAGES.repeated_miss[language], solution)
            return _open_next_exercise(question, remaining_indexes, feedback)
        case AttemptOutcome.FIRST_MISS:
            text = _join_sentences(language, MESSAGES.first_miss[language], hint)
            missed_state = LessonState(exercise_indexes=state.exercise_indexes, has_missed=True)
            return _ask_exercise(question, missed_state, text)
        case AttemptOutcome.NOT_NUMERIC:
            text = _join_sentences(language, MESSAGES.hint_introduction[language], hint)
            return _ask_exercise(question, state, text)


def _get_lesson(question: AnswerInput) -> Lesson:
    return LESSONS[question.mode][question.age_bracket]


def _find_starter_index(lesson: Lesson, text: str) -> int | None:
    key = build_match_key(text)
    for index, exercise in enumerate(lesson):
        if key in map(build_match_key, exercise.starter.values()):
            return index
    return None


def _read_state(context_summary: str) -> LessonState | None:
    with suppress(ValidationError):
        return LessonState.model_validate_json(context_summary)
    return None


def _get_outcome(
    question: AnswerInput, exercise: MathExercise | ChoiceExercise, state: LessonState
) -> AttemptOutcome:
    """Returns the server's judgement in Math, and judges by keyword in the other subjects."""
    if isinstance(exercise, MathExercise):
        result = question.attempt_result
        return result.outcome if result else AttemptOutcome.NOT_NUMERIC
    is_incorrect_choice = measure_match(question.text, exercise.incorrect_choice.values()) > 0
    is_correct_choice = measure_match(question.text, exercise.correct_choice.values()) > 0
    has_keyword = contains_keyword(question.text, exercise.correct_keywords)
    if (is_correct_choice or has_keyword) and not is_incorrect_choice:
        return AttemptOutcome.CORRECT
    return AttemptOutcome.REPEATED_MISS if state.has_missed else AttemptOutcome.FIRST_MISS


def _open_next_exercise(
    question: AnswerInput, exercise_indexes: list[int], feedback: str = ""
) -> GeneratedAnswer:
    if not exercise_indexes:
        finish = MESSAGES.lesson_finished[question.language]
        return _offer_starters(question, f"{feedback}\n\n{finish}")
    introduction = _get_lesson(question)[exercise_indexes[0]].introduction[question.language]
    state = LessonState(exercise_indexes=exercise_indexes)
    return _ask_exercise(question, state, f"{feedback}\n\n{introduction}".strip())


def _ask_exercise(question: AnswerInput, state: LessonState, text: str) -> GeneratedAnswer:
    language = question.language
    exercise = _get_lesson(question)[state.exercise_indexes[0]]
    if isinstance(exercise, MathExercise):
        expression, suggestions = exercise.expression, [MESSAGES.hint_request[language]]
    else:
        # Sorted, so that the correct choice is not always first.
        choices = (exercise.correct_choice[language], exercise.incorrect_choice[language])
        expression, suggestions = "", sorted(choices)
    return GeneratedAnswer(
        text=text,
        closing_question=exercise.question[language],
        suggestions=tuple(suggestions),
        topic_tag=TOPIC_TAGS[question.mode],
        context_summary=state.model_dump_json(),
        math_expression=expression,
    )


def _offer_starters(question: AnswerInput, text: str) -> GeneratedAnswer:
    starters = (exercise.starter[question.language] for exercise in _get_lesson(question))
    return GeneratedAnswer(
        text=text, suggestions=tuple(starters), topic_tag=TOPIC_TAGS[question.mode]
    )


def _join_sentences(language: Language, *sentences: str) -> str:
    return ("" if language is Language.ZH else " ").join(sentences)
