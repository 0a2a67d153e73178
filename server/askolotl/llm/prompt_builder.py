"""Assembles system prompts from the text files in prompts/."""

from functools import cache
from pathlib import Path
from string import Template

from askolotl.ask.length import get_length_bounds
from askolotl.ask.schemas import TopicTag
from askolotl.schemas import AgeBracket, Language, Mode

PROMPT_DIRECTORY = Path(__file__).parent / "prompts"


@cache
def build_answer_prompt(
    age_bracket: AgeBracket, language: Language, mode: Mode, *, has_photo: bool
) -> str:
    names = ["assistant", f"age/{age_bracket}"]
    if mode not in (Mode.ASK, Mode.ADVENTURE):
        names.append("tutor")
    names.append(f"mode/{mode}")
    if has_photo:
        names.append("photo")
    names.append("fields/answer")
    if mode is not Mode.ASK:
        names.append("fields/closing_question")
    if mode is Mode.MATH:
        names.append("fields/math_expression")
    names.append(f"language/{language}")

    bounds = get_length_bounds(age_bracket, language)
    return Template(_read_prompts(*names)).substitute(
        minimum_length=bounds.minimum,
        maximum_length=bounds.maximum,
        length_unit="Chinese characters" if language is Language.ZH else "words",
        topic_tags=", ".join(TopicTag),
    )


@cache
def build_definition_prompt(age_bracket: AgeBracket, language: Language) -> str:
    return _read_prompts("assistant", f"age/{age_bracket}", "definition", f"language/{language}")


def _read_prompts(*names: str) -> str:
    return "\n".join(
        (PROMPT_DIRECTORY / f"{name}.txt").read_text(encoding="utf-8") for name in names
    )
