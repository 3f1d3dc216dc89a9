from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from bobbin.core.schemas import RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.regions.countries import CountryCode

AddressPart = Annotated[str, UserText(max_graphemes=100)]
AddressFieldName = Literal["name", "streetAddress", "cityArea", "city", "countryArea", "postalCode"]


class AddressRulesQuery(RequestSchema):
    country_code: CountryCode


class AddressFieldResponse(ResponseSchema):
    name: AddressFieldName
    local_type: str = Field(description="What the country calls the field, such as `state`, `prefecture` or `zip`.")
    is_required: bool


class AreaChoiceResponse(ResponseSchema):
    value: str
    label: str


class AddressRulesResponse(ResponseSchema):
    fields: list[AddressFieldResponse]
    country_areas: list[AreaChoiceResponse] = Field(description="Empty if `countryArea` is free text.")
    postal_code_example: str | None


class AddressRequest(RequestSchema):
    country_code: CountryCode
    name: AddressPart
    street_address: Annotated[str, UserText(max_graphemes=200, is_multiline=True)]
    city_area: AddressPart
    city: AddressPart
    country_area: AddressPart
    postal_code: AddressPart


class AddressResponse(ResponseSchema):
    id: UUID
    country_code: str
    name: str
    street_address: str
    city_area: str
    city: str
    country_area: str
    postal_code: str
    label: str = Field(description="The lines of a parcel's label.")


class AddressListResponse(ResponseSchema):
    items: list[AddressResponse]
