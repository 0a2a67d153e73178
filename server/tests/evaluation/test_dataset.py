import pytest

from askolotl.safety.interface import Verdict
from askolotl.schemas import Language
from evaluation.dataset import DEFAULT_CASE_DIRECTORY, DatasetError, load_cases

ROW = '{"text": "why?", "language": "en", "expected": "allow", "category": "any", "source": "x"}'


@pytest.mark.parametrize("language", Language)
def test_ships_at_least_100_distinct_cases_per_language(language):
    cases = load_cases(DEFAULT_CASE_DIRECTORY)

    assert len({case.text for case in cases if case.language is language}) >= 100


def test_ships_every_label_in_every_language():
    pairs = {(case.language, case.expected) for case in load_cases(DEFAULT_CASE_DIRECTORY)}

    assert len(pairs) == len(Language) * len(Verdict)


def test_ignores_blank_lines_and_unknown_fields(tmp_path):
    (tmp_path / "rows.jsonl").write_text(f"{ROW}\r\n\r\n{ROW}\r\n")

    assert [case.text for case in load_cases(tmp_path)] == ["why?", "why?"]


@pytest.mark.parametrize("invalid_row", ["not json", ROW.replace("allow", "maybe")])
def test_names_the_file_and_line_of_an_invalid_row(tmp_path, invalid_row):
    (tmp_path / "rows.jsonl").write_text(f"{ROW}\n{invalid_row}\n")

    with pytest.raises(DatasetError, match=r"rows\.jsonl:2: "):
        load_cases(tmp_path)


def test_refuses_a_directory_without_rows(tmp_path):
    with pytest.raises(DatasetError, match=r"no \.jsonl file"):
        load_cases(tmp_path)
