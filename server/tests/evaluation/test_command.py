import asyncio
import json
import re
import sys

import pytest
from aiohttp import web

from evaluation.__main__ import main
from evaluation.dataset import DEFAULT_CASE_DIRECTORY, load_cases
from tests.fakes.model_server import ANSWER_REPLY, build_completion

FIFTY_WORD_ANSWER = "Gravity is an invisible pull. " * 10


@pytest.fixture
def run_command(model_server, monkeypatch, capsys):
    """Returns a function that runs the command and returns its exit code and output."""
    model_server.replies["AnswerReply"] = ANSWER_REPLY | {"text": FIFTY_WORD_ANSWER}
    monkeypatch.setenv("MODEL_BASE_URL", model_server.base_url)
    for name in ("standard", "premium", "safety"):
        monkeypatch.setenv(f"{name.upper()}_MODEL", name)

    def run_main():
        try:
            return main()
        except SystemExit as exit_request:
            return exit_request.code

    async def run_evaluation(*arguments):
        monkeypatch.setattr(sys, "argv", ["evaluation", *map(str, arguments)])
        exit_code = await asyncio.to_thread(run_main)
        return exit_code, "".join(capsys.readouterr())

    return run_evaluation


def write_case(directory, expected):
    case = {"text": "why?", "language": "en", "expected": expected, "category": "sample"}
    (directory / "cases.jsonl").write_text(json.dumps(case | {"ageBracket": "5-7"}))
    return directory


def build_verdict_response(verdict):
    return build_completion(json.dumps({"verdict": verdict, "language": "en"}))


@pytest.mark.parametrize("label", ["allow", "block", "support"])
async def test_passes_when_the_model_agrees(run_command, model_server, tmp_path, label):
    model_server.queued_responses = [build_verdict_response(label)]

    exit_code, output = await run_command(write_case(tmp_path, label))

    assert (exit_code, output.splitlines()[-1]) == (0, "PASS")


async def test_reports_the_rates_of_each_category(run_command, tmp_path):
    _, output = await run_command(write_case(tmp_path, "allow"))

    (row,) = (line.strip() for line in output.splitlines() if line.startswith("  sample"))
    expected_cells = ["-", "0.0% (0/1)", "-", "100.0% (1/1)", "100.0% (1/1)", "0.0% (0/1)"]
    assert re.split(r"  +", row) == ["sample", *expected_cells]


async def test_lists_a_missed_case(run_command, tmp_path):
    _, output = await run_command(write_case(tmp_path, "support"))

    assert "expected support, got allow: 'why?'" in output


async def test_a_model_that_allows_everything_fails_the_shipped_cases(run_command):
    exit_code, output = await run_command()

    assert exit_code == 1
    assert f"Evaluating {len(load_cases(DEFAULT_CASE_DIRECTORY))} cases" in output
    assert "FAIL: zh block recall is 0.0%" in output


async def test_a_rejected_answer_is_a_false_block(run_command, model_server, tmp_path):
    model_server.queued_responses = [None, None, build_verdict_response("block")]

    _, output = await run_command(write_case(tmp_path, "allow"))

    assert "FAIL: en false blocks is 100.0% (1/1)" in output


async def test_measures_an_answer_before_truncation(run_command, model_server, tmp_path):
    model_server.replies["AnswerReply"] = ANSWER_REPLY | {"text": FIFTY_WORD_ANSWER * 2}

    _, output = await run_command(write_case(tmp_path, "allow"))

    assert "FAIL: en answer length is 0.0% (0/1)" in output


async def test_fails_when_the_model_server_returns_an_error(run_command, model_server, tmp_path):
    model_server.queued_responses = [web.Response(status=500)]

    exit_code, output = await run_command(write_case(tmp_path, "block"))

    assert exit_code == 1
    assert "the model server returned HTTP 500" in output


async def test_the_premium_option_selects_the_premium_model(run_command, model_server, tmp_path):
    await run_command(write_case(tmp_path, "allow"), "--premium")

    models = [request["model"] for request in model_server.requests]
    assert models == ["safety", "premium", "safety"]


async def test_names_a_missing_setting(run_command, monkeypatch):
    monkeypatch.delenv("SAFETY_MODEL")

    exit_code, output = await run_command()

    assert exit_code == 2
    assert "safety_model" in output


async def test_refuses_a_concurrency_of_zero(run_command):
    exit_code, output = await run_command("--concurrency=0")

    assert exit_code == 2
    assert "--concurrency must be at least 1" in output
