"""The JSON replies that are requested from the model, and their schemas."""

from functools import cache
from typing import Annotated, Any

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from askolotl.ask.schemas import TopicTag


def _request_max_length(length: int) -> Any:
    """Bounds a string in the model's grammar only: the caller trims a longer one.

    llama-server cannot build a grammar for a `length` of 2000 or more.
    """
    return Field(json_schema_extra={"maxLength": length})


class ModelReply(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, json_schema_extra={"additionalProperties": False}
    )


class WordMeaningReply(ModelReply):
    term: Annotated[str, _request_max_length(40)]
    meaning: Annotated[str, _request_max_length(200)]


class _Text(ModelReply):
    text: Annotated[str, Field(min_length=1), _request_max_length(1900)]


class _TextWithQuestion(_Text):
    closing_question: Annotated[str, _request_max_length(200)]


class _Annotations(ModelReply):
    word_meanings: Annotated[list[WordMeaningReply], Field(json_schema_extra={"maxItems": 3})]
    suggestions: Annotated[
        list[Annotated[str, _request_max_length(100)]],
        Field(json_schema_extra={"minItems": 2, "maxItems": 3}),
    ]
    topic_tag: TopicTag
    context_summary: Annotated[str, _request_max_length(500)]
    picture_title: Annotated[str, _request_max_length(80)]


# The model writes the fields in the schema's order, in which the last base class comes first.
# The suggestions and the summary depend on the closing question, so they follow it.
class AnswerReply(_Annotations, _Text):
    pass


class GuidedAnswerReply(AnswerReply, _TextWithQuestion):
    pass


class MathAnswerReply(GuidedAnswerReply):
    math_expression: Annotated[str, _request_max_length(80)]


class DefinitionReply(ModelReply):
    meaning: Annotated[str, Field(min_length=1), _request_max_length(400)]


@cache
def build_response_format(reply_type: type[ModelReply]) -> dict[str, Any]:
    """Returns the `response_format` for `reply_type`, without `$ref`, which some servers lack."""
    schema = reply_type.model_json_schema()
    definitions = schema.pop("$defs", {})

    def inline_references(node: Any) -> Any:
        if not isinstance(node, dict):
            return node
        if "$ref" in node:
            return inline_references(definitions[node["$ref"].removeprefix("#/$defs/")])
        return {key: inline_references(value) for key, value in node.items() if key != "title"}

    return {
        "type": "json_schema",
        "json_schema": {
            "name": reply_type.__name__,
            "strict": True,
            "schema": inline_references(schema),
        },
    }
