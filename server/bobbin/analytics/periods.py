from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Self
from zoneinfo import ZoneInfo

from bobbin.core.clock import get_current_time


def get_local_date(time_zone: str) -> date:
    return get_current_time().astimezone(ZoneInfo(time_zone)).date()


@dataclass(frozen=True)
class Period:
    """Consecutive dates in a shop's time zone."""

    dates: list[date]
    time_zone: ZoneInfo

    @classmethod
    def from_last_days(cls, day_count: int, time_zone: str) -> Self:
        last_date = get_local_date(time_zone)
        return cls([last_date - timedelta(days=age) for age in reversed(range(day_count))], ZoneInfo(time_zone))

    def list_start_times(self) -> list[datetime]:
        return [datetime.combine(day, time.min, self.time_zone) for day in self.dates]
