from datetime import date

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from neve.database import Model

CLOSURE_KINDS = ("wildlife", "road", "other")


class Closure(Model):
    __tablename__ = "closures"
    __table_args__ = (
        CheckConstraint("num_nonnulls(sector_id, route_id) = 1", name="single_target"),
        CheckConstraint("starts_on <= ends_on", name="date_order"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[str]
    title_fr: Mapped[str]
    title_en: Mapped[str]
    text_fr: Mapped[str]
    text_en: Mapped[str]
    starts_on: Mapped[date]
    ends_on: Mapped[date | None]
    sector_id: Mapped[str | None] = mapped_column(ForeignKey("sectors.id", ondelete="CASCADE"))
    route_id: Mapped[str | None] = mapped_column(ForeignKey("routes.id", ondelete="CASCADE"))
