import json
from datetime import UTC, datetime

from neve.extensions import db
from neve.feeds.http import FetchResult
from neve.feeds.polling import poll_source

# A Tuesday, 13:00 in the range's time zone.
NOW = datetime(2027, 1, 12, 18, tzinfo=UTC)


def save_source(source):
    db.session.add(source)
    db.session.commit()
    return source


def encode_json(document):
    return json.dumps(document).encode()


def poll_with_content(source, content, last_modified=None):
    """Poll `source` without a request, as if its URL had returned `content`."""
    poll_source(source, lambda _url, **_options: FetchResult(content, last_modified))
    db.session.commit()
