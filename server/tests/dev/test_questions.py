from uuid import uuid4

import pytest

from askolotl.ask.length import get_length_bounds, measure_length
from askolotl.qotd.service import load_questions
from askolotl.schemas import AgeBracket, Language
from dev.fakes.pictures import DRAWINGS
from dev.fixtures import MESSAGES, SHORT_ANSWERS, TOPICS
from tests.dev.conversation import Conversation, read_app_data
from tests.support.images import encode_base64, encode_image

STARTER_QUESTIONS = read_app_data("chat/logic/starter-questions.json")


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("age_bracket", AgeBracket)
def test_answers_every_starter_question_on_its_topic(dev_client, age_bracket, language):
    for starter in STARTER_QUESTIONS[age_bracket]:
        conversation = Conversation(dev_client, language, age_bracket)

        reply = conversation.send_message(starter["text"][language])

        assert (reply["topicTag"], reply["language"]) == (starter["topic"], language), starter


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("age_bracket", AgeBracket)
def test_every_topic_is_within_the_length_bounds_without_truncation(
    dev_client, age_bracket, language
):
    bounds = get_length_bounds(age_bracket, language)
    for name, topic in TOPICS.items():
        conversation = Conversation(dev_client, language, age_bracket)

        text = conversation.send_message(topic.question[language])["text"]

        assert bounds.minimum <= measure_length(text, language) <= bounds.maximum, name
        assert text.endswith(topic.paragraphs[language]), name


@pytest.mark.parametrize("language", Language)
def test_every_topic_has_two_tricky_words_for_the_youngest(dev_client, language):
    for name, topic in TOPICS.items():
        reply = Conversation(dev_client, language).send_message(topic.question[language])

        assert len(reply["trickyWords"]) >= 2, name


@pytest.mark.parametrize("language", Language)
def test_every_topic_suggests_two_questions_that_have_fixtures(language):
    questions = {fixture.question[language] for fixture in [*TOPICS.values(), *SHORT_ANSWERS]}

    for name, topic in TOPICS.items():
        assert len(questions.intersection(topic.suggestions[language])) == 2, name


def test_the_question_of_the_day_bank_has_a_short_answer_for_each_question():
    assert [short_answer.question for short_answer in SHORT_ANSWERS] == load_questions()


@pytest.mark.parametrize("language", Language)
def test_answers_every_question_of_the_day(dev_client, language):
    for short_answer in SHORT_ANSWERS:
        reply = Conversation(dev_client, language).send_message(short_answer.question[language])

        assert reply["text"] == short_answer.answer[language]


def test_the_penguin_answer_explains_blubber_and_huddle(dev_client):
    reply = Conversation(dev_client).send_message("Why don't penguins freeze?")

    assert reply["trickyWords"] == ["blubber", "huddle"]


@pytest.mark.parametrize(
    ("text", "topic_name", "language"),
    [
        ("what is gravity", "gravity", "en"),
        ("  ＧＲＡＶＩＴＹ！", "gravity", "en"),
        ("hablame de los PINGUINOS", "penguins", "es"),
        ("给我讲讲企鹅", "penguins", "zh"),
        ("我喜欢六角恐龙", "axolotl", "zh"),
    ],
)
def test_matches_a_keyword_and_replies_in_its_language(dev_client, text, topic_name, language):
    reply = Conversation(dev_client).send_message(text)

    assert reply["text"] == TOPICS[topic_name].paragraphs[language][0]


def test_does_not_match_a_keyword_inside_a_longer_word(dev_client):
    reply = Conversation(dev_client).send_message("who invented pizza")

    assert reply["text"] == MESSAGES.unknown_question[Language.EN]


def test_offers_sample_questions_for_an_unknown_question(dev_client):
    reply = Conversation(dev_client).send_message("what is a kazoo")

    assert reply["suggestions"] == ["Why don't penguins freeze?", "What is gravity?"]


@pytest.mark.parametrize("picture", DRAWINGS)
def test_serves_each_drawing_with_its_topic(dev_client, picture):
    (topic,) = (topic for topic in TOPICS.values() if topic.picture == picture)

    reply = Conversation(dev_client).send_message(topic.question["en"], picturesEnabled=True)

    assert reply["pictureUrl"].startswith("data:image/jpeg;base64,")


def test_answers_a_photo_without_a_question(dev_client):
    image_base64 = encode_base64(encode_image("JPEG"))

    reply = Conversation(dev_client, "es").send_message("", imageBase64=image_base64)

    assert reply["text"] == MESSAGES.photo[Language.ES]


def test_rejects_a_black_photo(dev_client):
    image_base64 = encode_base64(encode_image("JPEG", color="black"))

    reply = Conversation(dev_client).send_message("", imageBase64=image_base64)

    assert reply["blockReason"] == "photo"


@pytest.mark.parametrize(
    ("word", "language", "expected_meaning"),
    [
        ("Blubber", "en", "A thick layer of fat that keeps a sea animal warm."),
        ("feathers", "en", "One of the light, soft things that cover a bird."),
        ("habitat", "es", "El lugar donde vive una planta o un animal."),
        ("好奇", "zh", "很想知道、很想弄明白。"),
        ("kazoo", "en", MESSAGES.unknown_word[Language.EN]),
    ],
)
def test_defines_a_word(dev_client, word, language, expected_meaning):
    body = {"installId": str(uuid4()), "word": word, "language": language}

    assert dev_client.post("/define", json=body).json()["meaning"] == expected_meaning
