"""Mails each editor once about an expiring bulletin or a feed that keeps failing."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from datetime import timedelta

from flask_babel import lazy_gettext
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from neve.bulletins.status import find_expiring_revision
from neve.clock import get_current_time
from neve.console.mail import MailError, build_public_url, send_mail
from neve.console.models import SentAlert
from neve.editors.models import Editor
from neve.editors.service import list_editors
from neve.extensions import db
from neve.feeds.service import list_sources

# A longer lead time would mail the team every day, while the next bulletin is being written.
EXPIRY_LEAD_TIME = timedelta(minutes=30)
MIN_FAILURE_DURATION = timedelta(hours=1)


def send_bulletin_alerts() -> None:
    revision = find_expiring_revision(EXPIRY_LEAD_TIME)
    if revision is None:
        return
    key = f"bulletin {revision.bulletin_id} {revision.valid_until.isoformat()}"
    subject = lazy_gettext("The next bulletin is missing")
    link = build_public_url("console.bulletins.list_bulletins")
    for editor in _list_recipients():
        with _claim_unsent_keys(editor, [key]) as unsent_keys:
            if unsent_keys:
                send_mail(editor, subject, "console/expiry_alert.txt", revision=revision, link=link)


def send_feed_alerts() -> None:
    """Send one mail for all newly failing sources. A source must recover to be reported again."""
    sources_by_key = {f"source {source.id}": source for source in list_sources()}
    recovered_keys = [key for key, source in sources_by_key.items() if source.state == "ok"]
    threshold = get_current_time() - MIN_FAILURE_DURATION
    due_keys = [
        key
        for key, source in sources_by_key.items()
        if source.unhealthy_since and source.unhealthy_since <= threshold
    ]
    db.session.execute(delete(SentAlert).where(SentAlert.key.in_(recovered_keys)))
    db.session.commit()
    if not due_keys:
        return
    subject = lazy_gettext("A feed keeps failing")
    link = build_public_url("console.dashboard.show_dashboard")
    for editor in _list_recipients():
        with _claim_unsent_keys(editor, due_keys) as unsent_keys:
            if sources := [sources_by_key[key] for key in unsent_keys]:
                send_mail(editor, subject, "console/feed_alert.txt", sources=sources, link=link)


def _list_recipients() -> list[Editor]:
    editors = list_editors()
    return [editor for editor in editors if editor.status == "active" and editor.receives_alerts]


@contextmanager
def _claim_unsent_keys(editor: Editor, keys: Collection[str]) -> Iterator[list[str]]:
    """Record `keys` as sent unless the block's mail fails. A concurrent run waits on the rows."""
    statement = insert(SentAlert).values([{"key": key, "editor_id": editor.id} for key in keys])
    try:
        yield list(db.session.scalars(statement.on_conflict_do_nothing().returning(SentAlert.key)))
    except MailError:
        db.session.rollback()
    else:
        db.session.commit()
