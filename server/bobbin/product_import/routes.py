from flask import Blueprint, Response

from bobbin.authentication import get_current_user
from bobbin.core.api import allow_anonymous, api_operation
from bobbin.core.csv_rows import format_csv_header
from bobbin.product_import.csv_file import COLUMN_NAMES
from bobbin.product_import.importing import run_import, summarize_import
from bobbin.product_import.schemas import ImportFileRequest, ImportRequest, ImportSummaryResponse

blueprint = Blueprint("product_import", __name__)


@blueprint.post("/seller/imports/preview")
@api_operation
def preview_import(json: ImportFileRequest) -> ImportSummaryResponse:
    """Return what importing an uploaded CSV file would do."""
    return summarize_import(get_current_user(), json.key)


@blueprint.post("/seller/imports")
@api_operation
def import_products(json: ImportRequest) -> ImportSummaryResponse:
    """Create a draft product for each valid row that the caller's shop does not have yet."""
    return run_import(get_current_user(), json)


@blueprint.get("/import-template.csv")
@allow_anonymous
def download_import_template() -> Response:
    return Response(format_csv_header(COLUMN_NAMES), mimetype="text/csv")
