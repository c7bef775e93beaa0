// A rose is one tab stop. Left and right change the aspect; up and down change the band.

const ASPECT_COUNT = 8;
const KEY_STEPS = {
  ArrowLeft: { aspect: -1, band: 0 },
  ArrowRight: { aspect: 1, band: 0 },
  ArrowUp: { aspect: 0, band: -1 },
  ArrowDown: { aspect: 0, band: 1 },
};

function moveFocus(event) {
  const step = KEY_STEPS[event.key];
  const rose = event.target.closest('.rose');
  if (!step || !rose) return;
  event.preventDefault();

  const inputs = [...rose.querySelectorAll('input')];
  const index = inputs.indexOf(event.target);
  const bandIndex = Math.floor(index / ASPECT_COUNT) + step.band;
  const aspectIndex = (index + step.aspect + ASPECT_COUNT) % ASPECT_COUNT;
  inputs[bandIndex * ASPECT_COUNT + aspectIndex]?.focus();
}

function moveTabStop({ target }) {
  for (const input of target.closest('.rose')?.querySelectorAll('input') ?? []) {
    input.tabIndex = input === target ? 0 : -1;
  }
}

export function initRoses() {
  document.addEventListener('keydown', moveFocus);
  document.addEventListener('focusin', moveTabStop);
}
