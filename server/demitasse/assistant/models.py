from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from demitasse.database import Model


class QuestionUsage(Model):
    """An install's question count on the latest local date that it has reported."""

    __tablename__ = "assistant_usage"

    install_id: Mapped[str] = mapped_column(primary_key=True)
    initial_utc_offset_minutes: Mapped[int]
    local_date: Mapped[date]
    question_count: Mapped[int]


class BudgetUsage(Model):
    """The model calls of all free users, or of all members, on one UTC date."""

    __tablename__ = "assistant_budget_usage"

    utc_date: Mapped[date] = mapped_column(primary_key=True)
    is_member: Mapped[bool] = mapped_column(primary_key=True)
    call_count: Mapped[int]
