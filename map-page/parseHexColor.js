/** Returns the [red, green, blue] of "#RRGGBB". */
export function parseHexColor(color) {
  return color.match(/\w\w/g).map((digits) => parseInt(digits, 16));
}
