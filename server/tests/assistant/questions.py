from datetime import UTC, datetime

from sqlalchemy import func, select

from demitasse.assistant.models import QuestionUsage

QUESTION = {
    "messages": [{"role": "user", "text": "Why is my check false?"}],
    # A time zone in which it is noon, so that no test spans the quota's reset at midnight.
    "utcOffsetMinutes": (12 - datetime.now(UTC).hour) * 60,
}


async def get_question_count(session):
    return await session.scalar(select(func.sum(QuestionUsage.question_count)))
