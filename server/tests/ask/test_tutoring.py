import pytest

from askolotl.ask.tutoring import AttemptOutcome, AttemptResult


@pytest.fixture
def send_attempt(api, model):
    """Sends a Math message whose reply has `next_expression`; returns the attempt's result."""
    token = None

    async def send_message(text, next_expression="3 * 4", mode="math"):
        nonlocal token
        model.set_answer(math_expression=next_expression)
        token = (await api.get_reply(text, mode=mode, contextToken=token))["contextToken"]
        return model.inputs[-1].attempt_result

    return send_message


async def test_first_message_is_not_judged(send_attempt):
    assert await send_attempt("12") is None


async def test_model_is_told_that_an_attempt_is_correct(send_attempt):
    await send_attempt("Teach me")

    assert await send_attempt("= １２") == AttemptResult(
        expression="3 * 4", expected_value="12", outcome=AttemptOutcome.CORRECT
    )


async def test_misses_are_counted_across_turns(send_attempt):
    await send_attempt("Teach me")

    assert (await send_attempt("7")).outcome is AttemptOutcome.FIRST_MISS
    assert (await send_attempt("8")).outcome is AttemptOutcome.REPEATED_MISS


async def test_hint_without_an_expression_keeps_the_step_open(send_attempt):
    await send_attempt("Teach me")
    await send_attempt("7", next_expression="")

    assert (await send_attempt("12")).outcome is AttemptOutcome.CORRECT


async def test_new_step_resets_the_miss_count(send_attempt):
    await send_attempt("Teach me")
    await send_attempt("7")
    await send_attempt("12", next_expression="12 + 5")

    assert (await send_attempt("16")).outcome is AttemptOutcome.FIRST_MISS


async def test_message_without_a_number_is_left_to_the_model(send_attempt):
    await send_attempt("Teach me")

    assert (await send_attempt("twelve")).outcome is AttemptOutcome.NOT_NUMERIC


async def test_asking_for_help_keeps_the_miss_count(send_attempt):
    await send_attempt("Teach me")
    await send_attempt("7")
    await send_attempt("Help me")

    assert (await send_attempt("8")).outcome is AttemptOutcome.REPEATED_MISS


async def test_invalid_expression_opens_no_step(send_attempt):
    await send_attempt("Teach me", next_expression="1 / 0")

    assert await send_attempt("12") is None


async def test_other_tutors_do_not_judge_numbers(send_attempt):
    await send_attempt("Teach me")

    assert await send_attempt("12", mode="history") is None
