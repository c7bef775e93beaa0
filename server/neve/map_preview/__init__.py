"""The console's map, in the style of the app."""
