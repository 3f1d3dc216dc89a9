from datetime import datetime

from pydantic import Field

from bobbin.accounts.schemas import CodeSubmission
from bobbin.core.schemas import ResponseSchema
from bobbin.models.privacy import ExportStatus


class DataExportResponse(ResponseSchema):
    status: ExportStatus
    byte_size: int | None
    requested_at: datetime
    due_at: datetime = Field(description="When a ready export is deleted.")


class ExportStateResponse(ResponseSchema):
    export: DataExportResponse | None


class FinalEarningsResponse(ResponseSchema):
    amount_minor: int
    currency: str
    is_payable: bool


class DeletionPreviewResponse(ResponseSchema):
    consequences: list[str] = Field(description="Sentences in the language of the request.")
    unshipped_order_count: int
    library_item_count: int
    lost_token_count: int
    earnings: FinalEarningsResponse | None


class DeleteAccountRequest(CodeSubmission):
    should_delete_posts: bool = Field(description="Otherwise their text stays, under an anonymous author.")
