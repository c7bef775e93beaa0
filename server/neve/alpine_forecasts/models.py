from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from neve.database import Model


class AlpineForecast(Model):
    __tablename__ = "alpine_forecasts"

    id: Mapped[str] = mapped_column(primary_key=True)
    issued_at: Mapped[datetime] = mapped_column(index=True)
    valid_until: Mapped[datetime]
    summary_fr: Mapped[str]
    summary_en: Mapped[str]
    text_fr: Mapped[str]
    text_en: Mapped[str]
    freezing_level_m: Mapped[int | None]
    ridge_wind_direction: Mapped[str | None]
    ridge_wind_kmh: Mapped[int | None]
