"""The public forecast of Environment and Climate Change Canada."""
