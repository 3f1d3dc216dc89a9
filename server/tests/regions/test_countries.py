from zoneinfo import available_timezones


def test_every_listed_time_zone_can_be_loaded(member):
    countries = member.get("/countries").json["countries"]

    assert {zone for country in countries for zone in country["timeZones"]} - available_timezones() == set()
