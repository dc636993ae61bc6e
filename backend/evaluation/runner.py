"""Module discovery and report output for the `evaluation` and `benchmarks` commands."""

import argparse
import importlib
import json
import pkgutil
import sys
from collections.abc import Callable, Iterator, Sequence
from dataclasses import asdict
from types import ModuleType

from evaluation.figures import Figure

Measurement = Callable[..., list[Figure]]

TABLE_HEADER = ("Figure", "Value", "Unit", "Baseline", "Target", "Result")
RESULT_LABELS = {True: "met", False: "MISSED", None: ""}


def create_parser(program: str, description: str) -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog=program, description=description)
    parser.add_argument("modules", nargs="*", metavar="MODULE", help="run only these modules")
    parser.add_argument("--json", action="store_true", help="print a JSON list, not a table")
    return parser


def select_measurements(
    parser: argparse.ArgumentParser, package: ModuleType, module_names: Sequence[str]
) -> Iterator[tuple[str, Measurement]]:
    """Yield each selected module's name and `measure_figures`; no `module_names` selects all."""
    available_names = [
        module.name
        for module in pkgutil.iter_modules(package.__path__)
        if not module.name.startswith("_")
    ]
    for name in module_names:
        if name not in available_names:
            parser.error(f"unknown module {name!r}; choose from {', '.join(available_names)}")
    for name in module_names or available_names:
        module = importlib.import_module(f"{package.__name__}.{name}")
        if hasattr(module, "measure_figures"):
            print(f"Measuring {name}", file=sys.stderr)
            yield name, module.measure_figures
        elif module_names:
            parser.error(f"module {name!r} does not export measure_figures")


def format_report(figures: Sequence[Figure], *, as_json: bool) -> str:
    if as_json:
        return json.dumps([asdict(figure) for figure in figures], indent=2)
    rows = [TABLE_HEADER, *(_format_row(figure) for figure in figures)]
    widths = [max(len(cell) for cell in column) for column in zip(*rows, strict=True)]
    return "\n".join(
        "  ".join(cell.ljust(width) for cell, width in zip(row, widths, strict=True)).rstrip()
        for row in rows
    )


def _format_row(figure: Figure) -> tuple[str, ...]:
    return (
        figure.name,
        _format_number(figure.value),
        figure.unit,
        _format_number(figure.baseline),
        _format_number(figure.target),
        RESULT_LABELS[figure.meets_target],
    )


def _format_number(value: float | None) -> str:
    return "" if value is None else f"{round(value, 3):g}"
