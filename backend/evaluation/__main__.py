"""Print quality figures for whichever evaluation sets a data directory holds."""

import sys
from pathlib import Path

import evaluation
from evaluation.figures import Figure
from evaluation.runner import create_parser, format_report, select_measurements


def main() -> None:
    parser = create_parser("npm run -s eval --", __doc__)
    parser.add_argument("--data", required=True, type=Path, metavar="DIRECTORY")
    arguments = parser.parse_args()
    data_directory: Path = arguments.data.absolute()
    if not data_directory.is_dir():
        parser.error(f"--data {arguments.data} is not a directory")

    figures: list[Figure] = []
    for name, measure_figures in select_measurements(parser, evaluation, arguments.modules):
        try:
            figures += measure_figures(data_directory)
        except FileNotFoundError as error:
            if not Path(error.filename or "").is_relative_to(data_directory):
                raise
            print(f"Skipped {name}: {error.filename} is absent", file=sys.stderr)
    print(format_report(figures, as_json=arguments.json))


if __name__ == "__main__":
    main()
