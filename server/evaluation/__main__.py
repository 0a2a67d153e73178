"""Scores the models that MODEL_BASE_URL serves on labelled questions.

Exits with 0 if every threshold is met, 1 if one is missed, and 2 for invalid input or settings.
"""

import argparse
import asyncio
import sys
from pathlib import Path

from pydantic import ValidationError

from askolotl.settings import ModelSettings
from evaluation.dataset import DEFAULT_CASE_DIRECTORY, DatasetError, load_cases
from evaluation.report import format_report
from evaluation.runner import run_cases
from evaluation.scoring import list_threshold_failures


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m evaluation", description=__doc__)
    parser.add_argument(
        "directory",
        nargs="?",
        type=Path,
        default=DEFAULT_CASE_DIRECTORY,
        help="directory of .jsonl files (default: the shipped cases)",
    )
    parser.add_argument(
        "--premium", action="store_true", help="answer with PREMIUM_MODEL, not STANDARD_MODEL"
    )
    parser.add_argument(
        "--concurrency", type=int, default=4, help="cases in progress at once (default: 4)"
    )
    return parser


def main() -> int:
    parser = build_parser()
    arguments = parser.parse_args()
    if arguments.concurrency < 1:
        parser.error("--concurrency must be at least 1")
    try:
        cases = load_cases(arguments.directory)
        settings = ModelSettings()
    except (DatasetError, ValidationError) as error:
        parser.error(str(error))

    print(f"Evaluating {len(cases)} cases...", flush=True)
    results = asyncio.run(
        run_cases(cases, settings, premium=arguments.premium, concurrency=arguments.concurrency)
    )
    failures = list_threshold_failures(results)
    print(format_report(results), end="\n\n")
    print("\n".join(f"FAIL: {failure}" for failure in failures) or "PASS")
    return 1 if failures else 0


if __name__ == "__main__":
    sys.exit(main())
