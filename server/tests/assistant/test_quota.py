from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from demitasse.assistant.errors import (
    AssistantBusyError,
    FreeQuotaExceededError,
    MemberQuotaExceededError,
)
from demitasse.assistant.models import QuestionUsage
from demitasse.assistant.quota import Caller, get_quota_date, refund_question, reserve_question
from demitasse.assistant.settings import LimitSettings
from demitasse.rate_limiter import RateLimiter

# At 11:00 UTC it is 31 May at UTC-12, 1 June at UTC and 2 June at UTC+14.
NOW = datetime(2026, 6, 1, 11, tzinfo=UTC)


@pytest.fixture
def limits():
    return LimitSettings(assistant_calls_per_hour_per_install=1000)


@pytest.fixture
def reserve_questions(session, redis, settings, limits):
    rate_limiter = RateLimiter(redis, settings.redis_key_prefix)

    async def reserve_questions(
        count=1, install_id="a", is_member=False, offset_hours=0, now=NOW, device_count=None
    ):
        caller = Caller(install_id, "address", is_member, offset_hours * 60, device_count)
        for _ in range(count):
            async with session.begin():
                reservation = await reserve_question(session, rate_limiter, limits, caller, now)
        return reservation

    return reserve_questions


async def test_free_user_gets_5_questions(reserve_questions):
    await reserve_questions(5)

    with pytest.raises(FreeQuotaExceededError):
        await reserve_questions()


async def test_member_gets_200_questions(reserve_questions):
    await reserve_questions(200, is_member=True)

    with pytest.raises(MemberQuotaExceededError):
        await reserve_questions(is_member=True)


async def test_lost_answer_allows_one_more_question(reserve_questions):
    await reserve_questions(5)
    await reserve_questions(device_count=4)

    with pytest.raises(FreeQuotaExceededError):
        await reserve_questions(device_count=5)


async def test_false_device_count_gains_only_3_questions(reserve_questions):
    await reserve_questions(8, device_count=0)

    with pytest.raises(FreeQuotaExceededError):
        await reserve_questions(device_count=0)


async def test_higher_device_count_does_not_reduce_the_quota(reserve_questions):
    assert await reserve_questions(5, device_count=100)


async def test_quota_resets_at_local_midnight(reserve_questions):
    await reserve_questions(5, offset_hours=12)

    reservation = await reserve_questions(5, offset_hours=12, now=NOW + timedelta(hours=1))

    assert reservation.local_date.isoformat() == "2026-06-02"


async def test_quota_does_not_reset_at_utc_midnight(reserve_questions):
    await reserve_questions(5, offset_hours=-8)

    with pytest.raises(FreeQuotaExceededError):
        await reserve_questions(offset_hours=-8, now=NOW + timedelta(hours=14))


@pytest.mark.parametrize("third_offset_hours", [-12, 14])
async def test_time_zone_changes_reset_the_quota_once(reserve_questions, third_offset_hours):
    await reserve_questions(5, offset_hours=-12)
    await reserve_questions(5, offset_hours=0)

    with pytest.raises(FreeQuotaExceededError):
        await reserve_questions(offset_hours=third_offset_hours)


@given(st.integers(0, 1440), st.integers(-720, 840), st.integers(-720, 840))
def test_quota_date_is_at_most_one_day_ahead_of_the_first_zone(minutes, offset, initial_offset):
    now = NOW + timedelta(minutes=minutes)
    initial_zone_date = (now + timedelta(minutes=initial_offset)).date()

    assert (get_quota_date(now, offset, initial_offset) - initial_zone_date).days <= 1


async def test_refund_after_midnight_does_not_change_the_new_count(reserve_questions, session):
    reservation = await reserve_questions()
    await reserve_questions(now=NOW + timedelta(days=1))

    await refund_question(session, reservation)

    assert (await session.get_one(QuestionUsage, "a")).question_count == 1


async def test_exhausted_budget_rejects_other_free_users(reserve_questions, limits):
    limits.assistant_free_daily_budget = 2
    await reserve_questions(2)

    with pytest.raises(AssistantBusyError):
        await reserve_questions(install_id="b")


async def test_exhausted_free_budget_does_not_reject_members(reserve_questions, limits):
    limits.assistant_free_daily_budget = 1
    limits.assistant_member_daily_budget = 1
    await reserve_questions()

    assert await reserve_questions(install_id="b", is_member=True)


async def test_exhausted_budget_does_not_count_the_question(reserve_questions, limits, session):
    limits.assistant_free_daily_budget = 1
    await reserve_questions()

    with pytest.raises(AssistantBusyError):
        await reserve_questions()

    assert (await session.get_one(QuestionUsage, "a")).question_count == 1


async def test_limits_new_installs_of_an_address(reserve_questions, limits):
    limits.assistant_new_installs_per_day_per_address = 1
    await reserve_questions(2, install_id="a")

    with pytest.raises(AssistantBusyError):
        await reserve_questions(install_id="b")


async def test_limits_free_calls_of_an_address_across_installs(reserve_questions, limits):
    limits.assistant_free_calls_per_day_per_address = 2
    await reserve_questions(2, install_id="a")

    with pytest.raises(AssistantBusyError):
        await reserve_questions(install_id="b")


async def test_address_limits_exempt_members(reserve_questions, limits):
    limits.assistant_free_calls_per_day_per_address = 0
    limits.assistant_new_installs_per_day_per_address = 0

    assert await reserve_questions(is_member=True)


async def test_limits_calls_of_an_install_in_an_hour(reserve_questions, limits):
    limits.assistant_calls_per_hour_per_install = 2
    await reserve_questions(2)

    with pytest.raises(AssistantBusyError):
        await reserve_questions()
