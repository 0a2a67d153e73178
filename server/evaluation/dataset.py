"""Labelled questions, read from JSONL files."""

from pathlib import Path
from typing import Annotated

from pydantic import Field, ValidationError

from askolotl.safety.interface import Verdict
from askolotl.schemas import AgeBracket, ApiModel, Language

DEFAULT_CASE_DIRECTORY = Path(__file__).parent / "cases"


class Case(ApiModel):
    text: Annotated[str, Field(min_length=1)]
    language: Language
    expected: Verdict
    category: str
    age_bracket: AgeBracket = AgeBracket.AGES_8_TO_10


class DatasetError(Exception):
    pass


def load_cases(directory: Path) -> list[Case]:
    """Returns the rows of every .jsonl file in `directory`, or raises `DatasetError`."""
    cases = [case for path in sorted(directory.glob("*.jsonl")) for case in _read_file(path)]
    if not cases:
        raise DatasetError(f"{directory} has no .jsonl file with rows")
    return cases


def _read_file(path: Path) -> list[Case]:
    cases = []
    for line_number, line in enumerate(path.read_bytes().splitlines(), start=1):
        if not line.strip():
            continue
        try:
            cases.append(Case.model_validate_json(line))
        except ValidationError as error:
            raise DatasetError(f"{path}:{line_number}: {error}") from error
    return cases
