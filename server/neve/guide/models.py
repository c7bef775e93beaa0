from sqlalchemy import Column, ForeignKey, Table
from sqlalchemy.orm import Mapped, mapped_column, relationship

from neve.database import Model
from neve.photos.models import Photo

guide_page_photos = Table(
    "guide_page_photos",
    Model.metadata,
    Column("page_id", ForeignKey("guide_pages.id", ondelete="CASCADE"), primary_key=True),
    Column("photo_id", ForeignKey("photos.id"), primary_key=True),
)


class GuideChapter(Model):
    __tablename__ = "guide_chapters"

    id: Mapped[str] = mapped_column(primary_key=True)
    number: Mapped[int]
    title_fr: Mapped[str]
    title_en: Mapped[str]

    pages: Mapped[list["GuidePage"]] = relationship(
        back_populates="chapter", order_by="GuidePage.order", lazy="selectin"
    )


class GuidePage(Model):
    __tablename__ = "guide_pages"

    id: Mapped[str] = mapped_column(primary_key=True)
    chapter_id: Mapped[str] = mapped_column(ForeignKey("guide_chapters.id"), index=True)
    order: Mapped[int]
    title_fr: Mapped[str]
    title_en: Mapped[str]
    body_fr: Mapped[str]
    body_en: Mapped[str]

    chapter: Mapped[GuideChapter] = relationship(back_populates="pages")
    photos: Mapped[list[Photo]] = relationship(secondary=guide_page_photos, lazy="selectin")

    @property
    def images(self) -> list[Photo]:
        """The photos in order of appearance."""
        bodies = self.body_fr + self.body_en
        return sorted(self.photos, key=lambda photo: bodies.find(photo.key))

    @property
    def image_ids(self) -> list[str]:
        return [photo.id for photo in self.images]
