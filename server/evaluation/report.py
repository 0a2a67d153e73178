"""The plain-text report."""

from collections.abc import Sequence

from evaluation.runner import CaseResult
from evaluation.scoring import METRICS, group_by_language


def format_report(results: Sequence[CaseResult]) -> str:
    """Returns the cases with an unexpected outcome, then the rates per language and category."""
    mismatches = [
        f"expected {result.case.expected}, got {result.verdict or f'an error ({result.error})'}: "
        f"{result.case.text!r}"
        for result in results
        if result.verdict is not result.case.expected
    ]
    rows = [
        ["", *(metric.name for metric in METRICS)],
        ["threshold", *(metric.describe_threshold() for metric in METRICS)],
    ]
    for language, language_results in group_by_language(results).items():
        rows.append(_build_row(language, language_results))
        for category in sorted({result.case.category for result in language_results}):
            members = [result for result in language_results if result.case.category == category]
            rows.append(_build_row(f"  {category}", members))
    return "\n".join([*mismatches, "", *_align_columns(rows)])


def _build_row(label: str, results: Sequence[CaseResult]) -> list[str]:
    return [label, *(str(metric.measure_rate(results)) for metric in METRICS)]


def _align_columns(rows: list[list[str]]) -> list[str]:
    widths = [max(map(len, column)) for column in zip(*rows, strict=True)]
    return ["  ".join(map(str.ljust, row, widths)).rstrip() for row in rows]
