from neve.guide.content import PageContent
from neve.guide.service import create_chapter, create_page


def create_guide_page(chapter=None, **content):
    chapter = chapter or create_chapter("Bienvenue", "Welcome")
    return create_page(chapter, PageContent(**{"title_en": "Access", **content}))
