import csv
from collections.abc import Iterable
from io import StringIO

# A spreadsheet evaluates a cell that starts with one of these.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def format_csv_row(cells: Iterable[object]) -> str:
    """Return one line of CSV. A string cell stays text in a spreadsheet, so pass amounts as numbers."""
    output = StringIO()
    csv.writer(output).writerow(
        f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell for cell in cells
    )
    return output.getvalue()
