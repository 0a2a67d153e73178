"""The state of a Math step between turns, and the judgement of an attempt at it."""

from dataclasses import dataclass
from enum import StrEnum


class AttemptOutcome(StrEnum):
    CORRECT = "correct"
    FIRST_MISS = "firstMiss"
    REPEATED_MISS = "repeatedMiss"
    NOT_NUMERIC = "notNumeric"


@dataclass(frozen=True, kw_only=True)
class AttemptResult:
    """The judgement of an attempt; `expected_value` is `expression`'s exact value, as "3/4"."""

    expression: str
    expected_value: str
    outcome: AttemptOutcome
