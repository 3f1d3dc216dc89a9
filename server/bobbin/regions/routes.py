from flask import Blueprint

from bobbin.core.api import allow_suspended, api_operation
from bobbin.core.languages import get_language
from bobbin.regions.countries import get_countries_by_code
from bobbin.regions.currencies import load_currencies
from bobbin.regions.schemas import CountryListResponse, CurrencyListResponse

blueprint = Blueprint("regions", __name__)


@blueprint.get("/countries")
@api_operation
def list_countries() -> CountryListResponse:
    """List the countries of shops and addresses."""
    return CountryListResponse(countries=list(get_countries_by_code(get_language()).values()))


@blueprint.get("/currencies")
@api_operation
@allow_suspended
def list_currencies() -> CurrencyListResponse:
    """List the currencies with their exchange rates."""
    return load_currencies()
