import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator
from schwifty import IBAN

from bobbin.accounts.schemas import UserSummaryResponse
from bobbin.core.money import CurrencyCode, PriceMinor
from bobbin.core.schemas import RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.models.shops import PayoutStatus, ShippingZone
from bobbin.regions.countries import CountryCode, get_countries_by_code

IBAN_START_PATTERN = re.compile(r"[A-Z]{2}[0-9]{2}")


class ShopRequest(RequestSchema):
    name: Annotated[str, UserText(max_graphemes=40, is_required=True)]
    description: Annotated[str, UserText(max_graphemes=500, is_multiline=True)]
    currency: CurrencyCode
    country_code: CountryCode
    time_zone: str
    processing_days: int = Field(ge=1, le=60)
    return_policy: Annotated[str, UserText(max_graphemes=1000, is_multiline=True)]

    @field_validator("time_zone")
    @classmethod
    def require_time_zone_of_country(cls, time_zone: str, info: ValidationInfo) -> str:
        country = get_countries_by_code().get(info.data.get("country_code", ""))
        if country and time_zone not in country.time_zones:
            raise ValueError(f"timeZone must be one of {country.time_zones}")
        return time_zone


class PauseShopRequest(RequestSchema):
    is_paused: bool


class ShippingOptionRequest(RequestSchema):
    name: Annotated[str, UserText(max_graphemes=40, is_required=True)]
    zone: ShippingZone
    currency: CurrencyCode
    first_item_minor: PriceMinor
    additional_item_minor: PriceMinor


def normalize_bank_identifier(text: str) -> str:
    """Remove the spaces, hyphens and dots that people type in account numbers and bank codes."""
    identifier = re.sub(r"[\s.-]", "", text).upper()
    if not re.fullmatch(r"[A-Z0-9]{0,34}", identifier):
        raise ValueError("value must have at most 34 letters and digits")
    return identifier


BankIdentifier = Annotated[str, AfterValidator(normalize_bank_identifier)]


class PayoutAccountRequest(RequestSchema):
    holder_name: Annotated[str, UserText(max_graphemes=70, is_required=True)]
    account_number: BankIdentifier = Field(description="An IBAN, or a national account number.")
    bank_code: BankIdentifier = Field(description="A BIC or routing number. It may be empty with an IBAN.")

    @field_validator("account_number")
    @classmethod
    def require_valid_account_number(cls, account_number: str) -> str:
        if IBAN_START_PATTERN.match(account_number):
            return str(IBAN(account_number))
        if not re.fullmatch(r"[0-9]{4,}[A-Z0-9]*", account_number):
            raise ValueError("accountNumber must be an IBAN or start with at least four digits")
        return account_number

    @field_validator("bank_code")
    @classmethod
    def require_bank_code_without_iban(cls, bank_code: str, info: ValidationInfo) -> str:
        account_number = info.data.get("account_number")
        if account_number and not bank_code and not IBAN_START_PATTERN.match(account_number):
            raise ValueError("bankCode is required unless accountNumber is an IBAN")
        return bank_code


class ShippingOptionResponse(ResponseSchema):
    id: UUID
    name: str
    zone: ShippingZone
    first_item_minor: int
    additional_item_minor: int


class ShopSummaryResponse(ResponseSchema):
    id: UUID
    name: str
    owner: UserSummaryResponse
    currency: str
    is_open: bool = Field(description="Its payout account is verified and it is not paused.")


class ShopResponse(ShopSummaryResponse):
    description: str
    country_code: str
    country_name: str
    processing_days: int
    return_policy: str
    shipping_options: list[ShippingOptionResponse]
    created_at: datetime


class SellerShopResponse(ShopResponse):
    time_zone: str
    is_paused: bool
    is_currency_fixed: bool
    needs_shipping_option: bool = Field(description="It has none, and does not sell for tokens only.")
    payout_status: PayoutStatus
    payout_account_last_digits: str | None
    unshipped_order_count: int
    sale_fee_percent: int


class OptionalSellerShopResponse(ResponseSchema):
    shop: SellerShopResponse | None
