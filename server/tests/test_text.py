import pytest
from hypothesis import given
from hypothesis import strategies as st

from askolotl.text import convert_to_plain_text, normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("A **big** and *round* `moon`.", "A big and round moon."),
        ("这是**重力**的作用。", "这是重力的作用。"),
        ("## Title\n* Item", "Title\nItem"),
        ("Read [this page](https://example.com/a).", "Read this page."),
        ('<p>A <a href="x">star</a><br>shines</p>', "A star\nshines"),
        ("Open https://example.com/a?b=1, then rest.", "Open , then rest."),
        ("Try www.example.xyz or EXAMPLE.ORG/kids today.", "Try or today."),
        ("请看https://example.com/a了解更多。", "请看了解更多。"),
        ("请看example.cn了解更多。", "请看了解更多。"),
        ("Visit example.**com** or `example`.org now.", "Visit or now."),
        ("Watch example.be/abc123 now.", "Watch now."),
        ("Play at example.games now.", "Play at now."),
        ("请看ｅｘａｍｐｌｅ．ｃｏｍ，好吗？", "请看，好吗？"),
        ("Write to kid@example.com today.", "Write to today."),
        ("One. \n \n\n\nTwo.\r\n", "One.\n\nTwo."),
    ],
)
def test_removes_markup_and_links(text, expected):
    assert convert_to_plain_text(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "2 * 3 * 4 = 24 and 2*3*4 = 24",
        "(1+2)*3 and (2+1)*(4+5)",
        "Solve [2 + 3](4) and [x + 1](0.5).",
        "Hace frío.Es invierno.",
        "3 < 5 and 7 > 2, so a<b and c>d",
        "Pi is 3.14, e.g. in km/h.",
        "Call console.log and save notes.txt.",
        "Fill in: c _ t, #1",
        "¿Qué año es? 重力。\n\nSí.",
    ],
)
def test_keeps_ordinary_text(text):
    assert convert_to_plain_text(text) == text


@pytest.mark.parametrize(
    "character", ["\x00", "\u200b", "\u202e", "\ufeff", "\U000e0041", "\U000e0100"]
)
def test_removes_invisible_characters(character):
    assert normalize_text(f"a{character}b") == "ab"


@given(st.text())
def test_normalization_is_idempotent(text):
    assert normalize_text(normalize_text(text)) == normalize_text(text)


@given(st.text("ab 重*[]()<>`\n."), st.text("ab 重*[]()<>`\n."))
def test_url_is_removed_in_any_surroundings(before, after):
    assert "://" not in convert_to_plain_text(f"{before}https://example.com{after}")
