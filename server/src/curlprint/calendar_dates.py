"""Checks a member's local calendar date, whose time zone the server does not know."""

from datetime import date, datetime, timedelta, timezone

from curlprint.errors import ApiError, ErrorCode

EASTERNMOST_TIME_ZONE = timezone(timedelta(hours=14))


def reject_future_date(local_date: date) -> None:
    """Raise unless `local_date` has begun in at least one time zone."""
    latest_date = datetime.now(EASTERNMOST_TIME_ZONE).date()
    if local_date > latest_date:
        raise ApiError(ErrorCode.FUTURE_DATE, f"date must be <= {latest_date}, got {local_date}")
