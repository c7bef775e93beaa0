import datetime

from sqlalchemy.orm import Mapped, mapped_column

from neve.database import Model


class SnowReport(Model):
    __tablename__ = "snow_reports"

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    new24_cm: Mapped[int | None]
    new72_cm: Mapped[int | None]
    base_cm: Mapped[int | None]
    surface_fr: Mapped[str]
    surface_en: Mapped[str]
    notes_fr: Mapped[str]
    notes_en: Mapped[str]
