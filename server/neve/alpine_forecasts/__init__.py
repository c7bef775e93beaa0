"""Weather forecasts that staff issue for the summits."""
