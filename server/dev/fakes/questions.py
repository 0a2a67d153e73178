"""Sample answers in ask mode."""

from askolotl.llm.interface import AnswerInput, GeneratedAnswer
from askolotl.schemas import AgeBracket, Language
from dev.fakes.matching import build_match_key, find_best_match
from dev.fixtures import DEFINITIONS, MESSAGES, SHORT_ANSWERS, TOPICS, ShortAnswer, Topic

PARAGRAPH_COUNTS = {
    AgeBracket.AGES_5_TO_7: 1,
    AgeBracket.AGES_8_TO_10: 2,
    AgeBracket.AGES_11_TO_13: 3,
}
SAMPLE_TOPICS = (TOPICS["penguins"], TOPICS["gravity"])

_ALL_FIXTURES: list[Topic | ShortAnswer] = [*TOPICS.values(), *SHORT_ANSWERS]
_FIXTURES_BY_QUESTION = {
    build_match_key(text): fixture
    for fixture in _ALL_FIXTURES
    for text in fixture.question.values()
}
_TOPIC_KEYWORDS = {name: topic.keywords for name, topic in TOPICS.items()}


def build_answer(question: AnswerInput) -> GeneratedAnswer:
    language = question.language
    match _find_fixture(question.text):
        case Topic() as topic:
            paragraphs = topic.paragraphs[language][: PARAGRAPH_COUNTS[question.age_bracket]]
            return GeneratedAnswer(
                text="\n\n".join(paragraphs),
                word_meanings=topic.word_meanings[language],
                suggestions=topic.suggestions[language],
                topic_tag=topic.topic_tag,
                context_summary=topic.question[language],
                picture_title=topic.picture,
            )
        case ShortAnswer() as short_answer:
            return GeneratedAnswer(
                text=short_answer.answer[language],
                suggestions=_list_next_questions(short_answer, language),
                topic_tag=short_answer.topic_tag,
                context_summary=short_answer.question[language],
            )
    return GeneratedAnswer(
        text=MESSAGES.unknown_question[language], suggestions=_list_sample_questions(language)
    )


def build_photo_answer(question: AnswerInput) -> GeneratedAnswer:
    return GeneratedAnswer(
        text=MESSAGES.photo[question.language],
        word_meanings=DEFINITIONS[question.language],
        suggestions=_list_sample_questions(question.language),
    )


def _find_fixture(text: str) -> Topic | ShortAnswer | None:
    if fixture := _FIXTURES_BY_QUESTION.get(build_match_key(text)):
        return fixture
    name = find_best_match(text, _TOPIC_KEYWORDS)
    return TOPICS[name] if name else None


def _list_sample_questions(language: Language) -> tuple[str, ...]:
    return tuple(topic.question[language] for topic in SAMPLE_TOPICS)


def _list_next_questions(short_answer: ShortAnswer, language: Language) -> tuple[str, ...]:
    """Returns the two questions with the same topic tag that follow `short_answer`."""
    related = [other for other in SHORT_ANSWERS if other.topic_tag is short_answer.topic_tag]
    index = related.index(short_answer)
    return tuple(related[(index + offset) % len(related)].question[language] for offset in (1, 2))
