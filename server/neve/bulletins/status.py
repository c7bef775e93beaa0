"""The state of the bulletin, for the dashboard and the expiry alert."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Literal

from neve.bulletins.models import BulletinRevision
from neve.bulletins.service import find_current_revision, find_scheduled_revision, has_season_ended
from neve.clock import get_current_time

BulletinState = Literal["none", "valid", "expired", "season_ended"]


@dataclass(frozen=True)
class BulletinStatus:
    state: BulletinState
    current: BulletinRevision | None
    scheduled: BulletinRevision | None

    @property
    def latest_of_season(self) -> BulletinRevision | None:
        return None if self.state == "season_ended" else self.current


def get_bulletin_status() -> BulletinStatus:
    current = find_current_revision()
    return BulletinStatus(_get_state(current), current, find_scheduled_revision())


def find_expiring_revision(lead_time: timedelta) -> BulletinRevision | None:
    """Return the current revision if it expires within `lead_time`, or has, with no successor."""
    status = get_bulletin_status()
    if status.current is None or status.state == "season_ended":
        return None
    valid_until = status.current.valid_until
    if status.scheduled and status.scheduled.publish_at <= valid_until:
        return None
    return status.current if valid_until - lead_time <= get_current_time() else None


def _get_state(current: BulletinRevision | None) -> BulletinState:
    if has_season_ended(current):
        return "season_ended"
    if current is None:
        return "none"
    return "expired" if current.valid_until < get_current_time() else "valid"
