from pydantic import ConfigDict, Field

from bobbin.core.money import DEFAULT_EXPONENT, EXPONENT_BY_CURRENCY, TOKEN_CURRENCY
from bobbin.core.schemas import ResponseSchema


class CountryResponse(ResponseSchema):
    code: str
    name: str
    currencies: list[str]
    time_zones: list[str]


class CountryListResponse(ResponseSchema):
    countries: list[CountryResponse]


class CurrencyResponse(ResponseSchema):
    # The app formats amounts with these, so it needs no request for that.
    model_config = ConfigDict(
        json_schema_extra={
            "x-defaultExponent": DEFAULT_EXPONENT,
            "x-otherExponents": {
                code: exponent
                for code, exponent in sorted({**EXPONENT_BY_CURRENCY, TOKEN_CURRENCY: 0}.items())
                if exponent != DEFAULT_EXPONENT
            },
        }
    )

    code: str
    name: str
    is_chargeable: bool = Field(description="Whether a shop can sell in it.")
    micros_per_euro: int | None = Field(description="The daily rate in millionths of a unit. Null if there is none.")


class CurrencyListResponse(ResponseSchema):
    currencies: list[CurrencyResponse]
