"""Field reports of the Mountain Information Network."""
