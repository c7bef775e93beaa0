"""Map colours. They must equal those of the app's design tokens, which the legends show."""

# Lower limit of each slope class, in degrees, to its colour.
SLOPE_COLORS = {30: "#F2E50A", 35: "#F46F24", 40: "#DE055B", 45: "#8A4FB0"}
NO_DATA = "#9AA5B1"
GROUND = "#FBFDFF"
FOREST = "#E3ECE0"
SHADOW = "#334D6E"
CONTOUR = "#6B5B4A"
WATER = "#BFE0F2"
WATER_LINE = "#5AA9D6"
