import pytest
from pydantic.alias_generators import to_snake

from askolotl.schemas import Language
from dev.fixtures import ADVENTURES, MESSAGES
from tests.dev.conversation import Conversation, read_app_data

PRESETS = read_app_data("adventures/logic/adventure-presets.json")
OWN_TOPIC = {"id": "ownTopic", "title": {"en": "my kazoo", "es": "mi kazú", "zh": "卡祖笛"}}


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("preset", [*PRESETS, OWN_TOPIC], ids=lambda preset: preset["id"])
class TestEveryAdventure:
    @pytest.mark.parametrize("choice_index", range(3))
    def test_every_choice_leads_to_the_finale(self, dev_client, preset, language, choice_index):
        adventure = ADVENTURES[to_snake(preset["id"])]
        conversation = Conversation(dev_client, language, mode="adventure")

        reply = conversation.send_message(preset["title"][language])
        for step in adventure.steps:
            assert reply["text"].endswith(f"{step.text[language]}\n\n{step.question[language]}")
            reply = conversation.send_message(reply["suggestions"][choice_index])

        assert adventure.finale[language] in reply["text"]

    def test_answers_the_questions_that_follow_the_finale(self, dev_client, preset, language):
        for suggestion in ADVENTURES[to_snake(preset["id"])].suggestions[language]:
            reply = Conversation(dev_client, language).send_message(suggestion)

            assert reply["topicTag"] != "other"


def test_continues_after_the_childs_own_idea(dev_client):
    conversation = Conversation(dev_client, mode="adventure")
    conversation.send_message("Space")

    reply = conversation.send_message("I look for dinosaurs")

    assert reply["text"].split("\n\n")[:2] == [
        MESSAGES.own_idea_accepted[Language.EN],
        ADVENTURES["space"].steps[1].text[Language.EN],
    ]
