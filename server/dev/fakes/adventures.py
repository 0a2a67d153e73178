"""Sample adventures. The context summary is the name of the adventure's fixture."""

from askolotl.llm.interface import AnswerInput, GeneratedAnswer
from dev.fakes.matching import build_match_key, find_best_match
from dev.fixtures import ADVENTURES, MESSAGES, AdventureStep

GENERIC_ADVENTURE_NAME = "own_topic"

_ADVENTURE_KEYWORDS = {name: adventure.keywords for name, adventure in ADVENTURES.items()}


def build_adventure_step(question: AnswerInput, step_number: int) -> GeneratedAnswer:
    language = question.language
    name = _select_adventure(question, step_number)
    adventure = ADVENTURES[name]
    step_index = step_number - 1

    if step_index < len(adventure.steps):
        step = adventure.steps[step_index]
        text, closing_question, suggestions = step.text, step.question, step.choices
    else:
        text, closing_question = adventure.finale, MESSAGES.finale_question
        suggestions = adventure.suggestions

    paragraphs = [text[language]]
    if step_index > 0:
        paragraphs.insert(0, _acknowledge_choice(question, adventure.steps[step_index - 1]))
    return GeneratedAnswer(
        text="\n\n".join(paragraphs),
        closing_question=closing_question[language],
        word_meanings=adventure.word_meanings[language],
        suggestions=suggestions[language],
        topic_tag=adventure.topic_tag,
        context_summary=name,
    )


def _select_adventure(question: AnswerInput, step_number: int) -> str:
    if step_number == 1:
        return find_best_match(question.text, _ADVENTURE_KEYWORDS) or GENERIC_ADVENTURE_NAME
    summary = question.context_summary
    return summary if summary in ADVENTURES else GENERIC_ADVENTURE_NAME


def _acknowledge_choice(question: AnswerInput, previous_step: AdventureStep) -> str:
    choice_keys = map(build_match_key, previous_step.choices[question.language])
    is_offered_choice = build_match_key(question.text) in choice_keys
    message = MESSAGES.choice_accepted if is_offered_choice else MESSAGES.own_idea_accepted
    return message[question.language]
