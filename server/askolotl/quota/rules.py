"""The free plan's daily limit."""

from datetime import date, datetime, timedelta

STANDARD_DAILY_LIMIT = 5
WELCOME_DAILY_LIMIT = 10
WELCOME_PERIOD_DAYS = 7


def get_local_date(now: datetime, utc_offset_minutes: int) -> date:
    """Returns the client's date from the server's UTC clock, which the client cannot set."""
    return (now + timedelta(minutes=utc_offset_minutes)).date()


def get_daily_limit(now: datetime, welcome_ends_at: datetime | None, install_age_days: int) -> int:
    """Returns the limit of an install whose oldest row is `install_age_days` old.

    The row's age bounds `welcome_ends_at`, which comes from the client. A week that starts in
    the middle of a day ends on the eighth calendar date, hence the inclusive comparison.
    """
    if welcome_ends_at is None:
        is_welcome_period = install_age_days < WELCOME_PERIOD_DAYS
    else:
        is_welcome_period = now < welcome_ends_at and install_age_days <= WELCOME_PERIOD_DAYS
    return WELCOME_DAILY_LIMIT if is_welcome_period else STANDARD_DAILY_LIMIT
