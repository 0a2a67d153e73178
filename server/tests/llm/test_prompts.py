from itertools import product

import pytest

from askolotl.llm.prompt_builder import build_answer_prompt
from askolotl.llm.replies import (
    AnswerReply,
    GuidedAnswerReply,
    MathAnswerReply,
    build_response_format,
)
from askolotl.safety.classifiers import POLICY_DIRECTORY, build_safety_prompt
from askolotl.schemas import AgeBracket, Language, Mode


def build_prompt(age_bracket="5-7", language="en", mode="ask", has_photo=False):
    return build_answer_prompt(
        AgeBracket(age_bracket), Language(language), Mode(mode), has_photo=has_photo
    )


def test_every_age_language_and_mode_has_its_own_prompt():
    prompts = [build_prompt(*choice) for choice in product(AgeBracket, Language, Mode)]

    assert len(set(prompts)) == 3 * 3 * 6


@pytest.mark.parametrize(
    ("age_bracket", "language", "expected"),
    [("5-7", "en", "40 to 80 words"), ("11-13", "zh", "240 to 400 Chinese characters")],
)
def test_prompt_states_the_length_bounds(age_bracket, language, expected):
    assert expected in build_prompt(age_bracket, language)


@pytest.mark.parametrize(
    ("mode", "reply_type"),
    [("ask", AnswerReply), ("adventure", GuidedAnswerReply), ("math", MathAnswerReply)],
)
def test_prompt_describes_every_field_of_the_reply(mode, reply_type):
    fields = build_response_format(reply_type)["json_schema"]["schema"]["required"]

    assert [field for field in fields if f'- "{field}":' not in build_prompt(mode=mode)] == []


@pytest.mark.parametrize("reply_type", [GuidedAnswerReply, MathAnswerReply])
def test_closing_question_is_generated_directly_after_the_text(reply_type):
    fields = build_response_format(reply_type)["json_schema"]["schema"]["properties"]

    assert list(fields)[:2] == ["text", "closingQuestion"]


def test_photo_prompt_forbids_identifying_people():
    assert "Never identify a person" in build_prompt(has_photo=True)


def test_reply_schema_has_no_references():
    assert "$" not in str(build_response_format(MathAnswerReply))


@pytest.mark.parametrize("prompt_name", ["child", "assistant", "image"])
def test_safety_prompt_has_the_general_policy_and_one_age_policy(prompt_name):
    prompt = build_safety_prompt(prompt_name, AgeBracket.AGES_8_TO_10)

    included_names = {
        path.name
        for path in POLICY_DIRECTORY.iterdir()
        if path.read_text(encoding="utf-8").strip() in prompt
    }
    assert included_names == {"general.md", "ages-8-10.md"}
