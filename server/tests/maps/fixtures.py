import pytest

from neve.maps.tasks import run_builds


@pytest.fixture
def run_worker(app, monkeypatch):
    """Keep build tasks out of Redis, and return a function that runs the queued builds."""
    monkeypatch.setattr(run_builds, "apply_async", lambda **options: None)
    return run_builds.run
