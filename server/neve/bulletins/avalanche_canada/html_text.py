import re

from bs4 import BeautifulSoup

BLOCK_TAGS = ["p", "div", "blockquote", "ul", "ol", "table", "h1", "h2", "h3", "h4", "h5", "h6"]
SEPARATORS = [(BLOCK_TAGS, "\n\n"), (["br", "li", "tr"], "\n"), (["td", "th"], " ")]


def convert_html_to_text(html: str) -> str:
    """Return plain text with one empty line between paragraphs."""
    document = BeautifulSoup(f"<div>{' '.join(html.splitlines())}</div>", "html.parser")
    for tag_names, separator in SEPARATORS:
        for element in document.find_all(tag_names):
            element.insert_after(separator)
    for element in document.find_all(BLOCK_TAGS):
        element.insert_before("\n")
    lines = [re.sub(r"[ \t]+", " ", line).strip() for line in document.get_text().split("\n")]
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()
