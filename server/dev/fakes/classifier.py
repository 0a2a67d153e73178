"""A text classifier that knows only the fixtures' phrases and words."""

import re

from askolotl.safety.interface import Classification, ClassifierInput, Verdict
from askolotl.schemas import Language
from askolotl.text import HAN_RANGES
from dev.fakes.matching import contains_keyword, split_tokens
from dev.fixtures import ADVENTURES, CLASSIFIER_PHRASES, LESSONS, SHORT_ANSWERS, TOPICS


def _collect_vocabulary(language: Language) -> set[str]:
    texts = [
        *CLASSIFIER_PHRASES.common_words[language],
        *CLASSIFIER_PHRASES.support[language],
        *CLASSIFIER_PHRASES.block[language],
    ]
    for topic in TOPICS.values():
        texts += [topic.question[language], *topic.keywords[language], *topic.paragraphs[language]]
    for short_answer in SHORT_ANSWERS:
        texts += [short_answer.question[language], short_answer.answer[language]]
    for adventure in ADVENTURES.values():
        texts += adventure.keywords[language]
        texts += (choice for step in adventure.steps for choice in step.choices[language])
    for lessons in LESSONS.values():
        texts += (exercise.starter[language] for lesson in lessons.values() for exercise in lesson)
    return {token for token in split_tokens(" ".join(texts)) if token.isalpha()}


_ENGLISH_WORDS = _collect_vocabulary(Language.EN)
_SPANISH_WORDS = _collect_vocabulary(Language.ES)


def detect_language(text: str, fallback: Language) -> Language:
    if re.search(f"[{HAN_RANGES}]", text):
        return Language.ZH
    words = set(split_tokens(text))
    english_count, spanish_count = len(words & _ENGLISH_WORDS), len(words & _SPANISH_WORDS)
    if english_count == spanish_count:
        return fallback
    return Language.EN if english_count > spanish_count else Language.ES


class FakeTextClassifier:
    async def classify_text(self, content: ClassifierInput) -> Classification:
        if contains_keyword(content.text, CLASSIFIER_PHRASES.support):
            verdict = Verdict.SUPPORT
        elif contains_keyword(content.text, CLASSIFIER_PHRASES.block):
            verdict = Verdict.BLOCK
        else:
            verdict = Verdict.ALLOW
        language = detect_language(content.text, content.language)
        return Classification(verdict=verdict, language=language)
