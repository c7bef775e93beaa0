// Typing a digit rates the focused band and moves to the next one.

const grid = document.querySelector('.rating-grid');
const bands = [...grid.querySelectorAll('.rating-options')];

function rateBand(event) {
  const band = event.target.closest('.rating-options');
  if (!band || !/^[1-5]$/.test(event.key) || event.ctrlKey || event.metaKey || event.altKey) return;
  band.querySelector(`[value="${event.key}"]`).click();
  const nextBand = bands[bands.indexOf(band) + 1] ?? band;
  (nextBand.querySelector(':checked') ?? nextBand.querySelector('input')).focus();
}

export function initRatings() {
  grid.addEventListener('keydown', rateBand);
}
