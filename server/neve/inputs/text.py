import re

# PostgreSQL stores neither NUL nor unpaired surrogates.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def sanitize_text(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("", text).strip()
