"""Exact arithmetic for the Math tutor: the model's expressions and the child's attempts."""

import ast
import operator
import re
import unicodedata
from collections.abc import Callable
from fractions import Fraction

from askolotl.schemas import Language

MAX_EXPRESSION_LENGTH = 80
MAX_EXPONENT = 20
MAX_MAGNITUDE = 10**18

_SYMBOLS = str.maketrans({"×": "*", "·": "*", "−": "-", "–": "-", "⁄": "/", "。": "."})
_EXPRESSION = re.compile(r"[0-9.+\-*/() ]+")
_FRACTION_DIVISOR = re.compile(r"(?:÷| / ) *(\d+/\d+)")

_ATTEMPT_PREFIX = re.compile(
    r"""
    .*=
    | [¿¡]? \s* (?:i\ think\ |creo\ que\ |我觉得)?
      (?:it['’]?s|it\ is|is\ it|the\ answer\ is|(?:la\ respuesta\ )?es|son|(?:答案)?是|等于)?
    """,
    re.VERBOSE,
)
_FRACTION = re.compile(r"(?:(\d+) +)?(\d+) */ *(\d*[1-9]\d*)", re.ASCII)
_DECIMAL = re.compile(r"\d+|\d*[.,]\d+", re.ASCII)
_GROUPED_NUMBER = re.compile(
    r"([1-9]\d{0,2}([,. ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?", re.ASCII
)


def evaluate_expression(expression: str) -> Fraction | None:
    """Returns the exact value of `expression`, or None unless it is bounded, defined arithmetic."""
    # "3/4 ÷ 1/2" divides by a half, not by 1 and then by 2.
    source = _FRACTION_DIVISOR.sub(r"/(\1)", expression.translate(_SYMBOLS))
    source = source.replace("÷", "/").replace("^", "**").strip()
    if len(expression) > MAX_EXPRESSION_LENGTH or not _EXPRESSION.fullmatch(source):
        return None
    try:
        return _evaluate_node(ast.parse(source, mode="eval").body, source)
    except (SyntaxError, ValueError, ZeroDivisionError):
        return None


def _raise_to_power(base: Fraction, exponent: Fraction) -> Fraction:
    if exponent.denominator != 1 or abs(exponent) > MAX_EXPONENT:
        raise ValueError(f"exponent is not an integer within ±{MAX_EXPONENT}")
    return base**exponent.numerator


_OPERATIONS: dict[type[ast.operator], Callable[[Fraction, Fraction], Fraction]] = {
    ast.Add: operator.add,
    ast.Sub: operator.sub,
    ast.Mult: operator.mul,
    ast.Div: operator.truediv,
    ast.Pow: _raise_to_power,
}


def _evaluate_node(node: ast.expr, source: str) -> Fraction:
    match node:
        case ast.Constant():
            # From the source text, because the parsed float 0.1 is inexact.
            value = Fraction(source[node.col_offset : node.end_col_offset])
        case ast.UnaryOp(op=ast.USub(), operand=operand):
            value = -_evaluate_node(operand, source)
        case ast.BinOp(left=left, op=op, right=right) if type(op) in _OPERATIONS:
            operation = _OPERATIONS[type(op)]
            value = operation(_evaluate_node(left, source), _evaluate_node(right, source))
        case _:
            raise ValueError(f"unsupported syntax: {type(node).__name__}")
    if max(abs(value.numerator), value.denominator) > MAX_MAGNITUDE:
        raise ValueError(f"numerator or denominator exceeds {MAX_MAGNITUDE}")
    return value


def parse_attempt(text: str, language: Language) -> set[Fraction]:
    """Returns the values that `text` can mean; the set is empty unless it is a single number.

    Spanish-speaking countries differ on separators, so there "1,500" means 1.5 or 1500.
    """
    number = (
        _ATTEMPT_PREFIX.sub("", _normalize_attempt(text), count=1).strip(" :").rstrip(".,!?、吗 ")
    )
    sign = -1 if number.startswith("-") else 1
    values = _parse_unsigned_number(number.removeprefix("-").strip(), language)
    return {sign * value for value in values}


def _normalize_attempt(text: str) -> str:
    # A space keeps NFKC from turning "1½" into "11/2", and a caret "5²" into "52".
    text = re.sub(r"(?=[¼-¾⅐-⅞])", " ", re.sub(r"(?=[²³¹⁰-⁹])", "^", text))
    return " ".join(unicodedata.normalize("NFKC", text).translate(_SYMBOLS).lower().split())


def _parse_unsigned_number(number: str, language: Language) -> set[Fraction]:
    if fraction := _FRACTION.fullmatch(number):
        whole, numerator, denominator = map(int, fraction.groups(default="0"))
        return {whole + Fraction(numerator, denominator)}

    decimal_values = {Fraction(number.replace(",", "."))} if _DECIMAL.fullmatch(number) else set()
    grouped = _GROUPED_NUMBER.fullmatch(number)
    if grouped is None:
        return decimal_values
    digits, separator, decimals = grouped.groups(default="0")
    grouped_values = {Fraction(f"{digits.replace(separator, '')}.{decimals}")}
    if language is Language.ES:
        return decimal_values | grouped_values
    return decimal_values if separator == "." and decimal_values else grouped_values
