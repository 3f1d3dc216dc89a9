import csv
import re
from collections.abc import Iterable
from io import StringIO

# Without it, Excel decodes the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
# Text that a spreadsheet would evaluate as a formula, or shorten by converting it to a number.
UNSAFE_TEXT_PATTERN = re.compile(r"[=+\-@\t\r]|0[0-9]+$|[0-9]{12,}$")


def format_csv_header(column_names: Iterable[str]) -> str:
    return BYTE_ORDER_MARK + format_csv_row(column_names)


def format_csv_row(cells: Iterable[object]) -> str:
    """Return one line of CSV. A string cell stays text in a spreadsheet, so pass amounts as numbers."""
    output = StringIO()
    csv.writer(output).writerow(
        f"'{cell}" if isinstance(cell, str) and UNSAFE_TEXT_PATTERN.match(cell) else cell for cell in cells
    )
    return output.getvalue()
