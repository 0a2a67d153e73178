from hypothesis import given
from hypothesis import strategies as st

from askolotl.ask.context_token import ContextTokenSigner, ThreadContext
from askolotl.ask.tutoring import MathStep
from askolotl.schemas import AgeBracket

AGE_BRACKET = AgeBracket.AGES_11_TO_13
SIGNER = ContextTokenSigner("secret")
TOKEN = SIGNER.create_token(ThreadContext(summary="Volcanoes."), AGE_BRACKET)


@given(st.text(max_size=500), st.none() | st.builds(MathStep, miss_count=st.integers(0, 1)))
def test_context_survives_a_round_trip(summary, math_step):
    context = ThreadContext(summary=summary, math_step=math_step)

    assert SIGNER.read_token(SIGNER.create_token(context, AGE_BRACKET), AGE_BRACKET) == context


def test_ignores_a_payload_with_another_signature():
    payload = SIGNER.create_token(ThreadContext(summary="Other."), AGE_BRACKET).split(".")[0]

    assert SIGNER.read_token(f"{payload}.{TOKEN.split('.')[1]}", AGE_BRACKET) == ThreadContext()


def test_ignores_a_token_from_another_secret():
    assert ContextTokenSigner("other").read_token(TOKEN, AGE_BRACKET) == ThreadContext()


def test_ignores_a_token_from_another_age_bracket():
    assert SIGNER.read_token(TOKEN, AgeBracket.AGES_5_TO_7) == ThreadContext()


@given(st.text())
def test_ignores_arbitrary_text(token):
    assert SIGNER.read_token(token, AGE_BRACKET) == ThreadContext()
