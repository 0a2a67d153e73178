"""The state of a Math step between turns, and the judgement of an attempt at it."""

from dataclasses import dataclass
from enum import StrEnum

from askolotl.ask.arithmetic import evaluate_expression, parse_attempt
from askolotl.schemas import Language


@dataclass(frozen=True, kw_only=True)
class MathStep:
    """The step that awaits an attempt; the value of `expression` is its answer."""

    expression: str
    miss_count: int = 0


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


def judge_attempt(step: MathStep, text: str, language: Language) -> AttemptResult:
    expected_value = evaluate_expression(step.expression)
    attempt_values = parse_attempt(text, language)
    if not attempt_values:
        outcome = AttemptOutcome.NOT_NUMERIC
    elif expected_value in attempt_values:
        outcome = AttemptOutcome.CORRECT
    elif step.miss_count == 0:
        outcome = AttemptOutcome.FIRST_MISS
    else:
        outcome = AttemptOutcome.REPEATED_MISS
    return AttemptResult(
        expression=step.expression, expected_value=str(expected_value), outcome=outcome
    )


def get_next_step(
    step: MathStep | None, result: AttemptResult | None, next_expression: str
) -> MathStep | None:
    """Returns the step that is open after the model's reply, which supplied `next_expression`."""
    next_value = evaluate_expression(next_expression)
    if step and result:
        is_same_step = next_value == evaluate_expression(step.expression)
        # A hint repeats the question, so the step stays open even without an expression.
        if result.outcome is AttemptOutcome.FIRST_MISS and (is_same_step or not next_expression):
            return MathStep(expression=step.expression, miss_count=step.miss_count + 1)
        if result.outcome is AttemptOutcome.NOT_NUMERIC and is_same_step:
            return step
    return None if next_value is None else MathStep(expression=next_expression)
