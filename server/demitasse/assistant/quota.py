"""Daily quotas for each install, and daily budgets for the whole server."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from demitasse.assistant.errors import (
    AssistantBusyError,
    FreeQuotaExceededError,
    MemberQuotaExceededError,
)
from demitasse.assistant.models import BudgetUsage, QuestionUsage
from demitasse.assistant.settings import LimitSettings
from demitasse.rate_limiter import RateLimit, RateLimitedError, RateLimiter

FREE_DAILY_QUESTION_LIMIT = 5
MEMBER_DAILY_QUESTION_LIMIT = 200
# For each install and day. The server cannot verify that an answer was lost.
MAX_LOST_ANSWER_COUNT = 3


@dataclass(frozen=True)
class Caller:
    install_id: str
    address_id: str
    is_member: bool
    utc_offset_minutes: int
    device_question_count: int | None


@dataclass(frozen=True)
class Reservation:
    """Identifies the two counters that a question has incremented."""

    caller: Caller
    local_date: date
    utc_date: date


def get_quota_date(now: datetime, utc_offset_minutes: int, initial_utc_offset_minutes: int) -> date:
    """Returns the device's date at the UTC time `now`.

    Offsets span 26 hours, so three dates can be current at once. The result is at most one day
    ahead of the install's first time zone, which bounds the gain from changing zones to one quota.
    """
    local_date = (now + timedelta(minutes=utc_offset_minutes)).date()
    latest_date = (now + timedelta(days=1, minutes=initial_utc_offset_minutes)).date()
    return min(local_date, latest_date)


async def reserve_question(
    session: AsyncSession,
    rate_limiter: RateLimiter,
    limits: LimitSettings,
    caller: Caller,
    now: datetime,
) -> Reservation:
    """Counts one question, or raises. Both counters stay locked until the transaction ends."""
    usage = await session.get(QuestionUsage, caller.install_id, with_for_update=True)
    if usage is None:
        if not caller.is_member:
            max_count = limits.assistant_new_installs_per_day_per_address
            limit = RateLimit("assistant_installs", max_count, window_seconds=24 * 3600)
            await _consume_rate_limit(rate_limiter, limit, caller.address_id)
        usage = await _create_usage(session, caller, now)
    _increment_usage(usage, caller, now)

    # A question that is stopped before its first token is refunded but still costs a model call.
    max_count = limits.assistant_calls_per_hour_per_install
    limit = RateLimit("assistant_calls", max_count, window_seconds=3600)
    await _consume_rate_limit(rate_limiter, limit, caller.install_id)
    if not caller.is_member:
        max_count = limits.assistant_free_calls_per_day_per_address
        limit = RateLimit("assistant_address_calls", max_count, window_seconds=24 * 3600)
        await _consume_rate_limit(rate_limiter, limit, caller.address_id)

    await _increment_budget_usage(session, limits, caller.is_member, now.date())
    return Reservation(caller, usage.local_date, now.date())


async def refund_question(session: AsyncSession, reservation: Reservation) -> None:
    await session.execute(
        update(QuestionUsage)
        .filter_by(install_id=reservation.caller.install_id, local_date=reservation.local_date)
        .values(question_count=QuestionUsage.question_count - 1)
    )


async def refund_budget(session: AsyncSession, reservation: Reservation) -> None:
    await session.execute(
        update(BudgetUsage)
        .filter_by(utc_date=reservation.utc_date, is_member=reservation.caller.is_member)
        .values(call_count=BudgetUsage.call_count - 1)
    )


async def _create_usage(session: AsyncSession, caller: Caller, now: datetime) -> QuestionUsage:
    offset_minutes = caller.utc_offset_minutes
    await session.execute(
        insert(QuestionUsage)
        .values(
            install_id=caller.install_id,
            initial_utc_offset_minutes=offset_minutes,
            local_date=get_quota_date(now, offset_minutes, offset_minutes),
            question_count=0,
        )
        .on_conflict_do_nothing()
    )
    return await session.get_one(QuestionUsage, caller.install_id, with_for_update=True)


def _increment_usage(usage: QuestionUsage, caller: Caller, now: datetime) -> None:
    quota_date = get_quota_date(now, caller.utc_offset_minutes, usage.initial_utc_offset_minutes)
    # local_date never decreases, so alternating between two zones does not reset the count.
    if quota_date > usage.local_date:
        usage.local_date = quota_date
        usage.question_count = 0

    used_count = usage.question_count - _count_lost_answers(usage, caller)
    if caller.is_member and used_count >= MEMBER_DAILY_QUESTION_LIMIT:
        raise MemberQuotaExceededError(
            f"the daily limit is {MEMBER_DAILY_QUESTION_LIMIT} questions"
        )
    if not caller.is_member and used_count >= FREE_DAILY_QUESTION_LIMIT:
        raise FreeQuotaExceededError(f"the daily limit is {FREE_DAILY_QUESTION_LIMIT} questions")
    usage.question_count += 1


def _count_lost_answers(usage: QuestionUsage, caller: Caller) -> int:
    """Only the app can distinguish a lost connection from Stop or a delivered answer."""
    if caller.device_question_count is None:
        return 0
    count_difference = usage.question_count - caller.device_question_count
    return min(max(count_difference, 0), MAX_LOST_ANSWER_COUNT)


async def _increment_budget_usage(
    session: AsyncSession, limits: LimitSettings, is_member: bool, utc_date: date
) -> None:
    result = await session.execute(
        insert(BudgetUsage)
        .values(utc_date=utc_date, is_member=is_member, call_count=1)
        .on_conflict_do_update(
            index_elements=[BudgetUsage.utc_date, BudgetUsage.is_member],
            set_={"call_count": BudgetUsage.call_count + 1},
        )
        .returning(BudgetUsage.call_count)
    )
    budget = (
        limits.assistant_member_daily_budget if is_member else limits.assistant_free_daily_budget
    )
    if result.scalar_one() > budget:
        raise AssistantBusyError("the server's daily budget of model calls is exhausted")


async def _consume_rate_limit(rate_limiter: RateLimiter, limit: RateLimit, subject: str) -> None:
    try:
        await rate_limiter.count_request(limit, subject)
    except RateLimitedError as error:
        raise AssistantBusyError(error.message, error.headers) from error
