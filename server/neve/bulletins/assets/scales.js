// A scale is one tab stop whose checked steps form a range. Arrow keys move between its steps.

const KEY_OFFSETS = { ArrowLeft: -1, ArrowRight: 1 };

const listSteps = (element) => [...(element.closest('.scale')?.querySelectorAll('input') ?? [])];
const isChecked = (step) => step.checked;

/** A step outside the range extends it, a limit leaves it, and an inner step replaces it. */
function updateRange({ target }) {
  const steps = listSteps(target);
  const targetIndex = steps.indexOf(target);
  const minIndex = steps.findIndex(isChecked);
  const maxIndex = steps.findLastIndex(isChecked);
  const isInnerStep = minIndex < targetIndex && targetIndex < maxIndex;
  steps.forEach((step, index) => {
    step.checked = isInnerStep ? index === targetIndex : minIndex <= index && index <= maxIndex;
  });
}

function moveFocus(event) {
  const steps = listSteps(event.target);
  const nextStep = steps[steps.indexOf(event.target) + KEY_OFFSETS[event.key]];
  if (!nextStep) return;
  event.preventDefault();
  setTabStop(nextStep);
  nextStep.focus();
}

function setTabStop(tabStop) {
  for (const step of listSteps(tabStop)) step.tabIndex = step === tabStop ? 0 : -1;
}

function formatRange(labels, { empty, format }) {
  if (labels.length <= 1) return labels[0] ?? empty;
  return format.replace('{min}', labels[0]).replace('{max}', labels.at(-1).toLowerCase());
}

export function renderScales(form) {
  for (const output of form.querySelectorAll('.scale output')) {
    const steps = listSteps(output);
    const labels = steps.filter(isChecked).map((step) => step.parentElement.textContent);
    const text = formatRange(labels, output.dataset);
    // A screen reader announces every assignment to an <output>.
    if (output.value !== text) output.value = text;
    const focusedStep = steps.find((step) => step === document.activeElement);
    setTabStop(focusedStep ?? steps.find(isChecked) ?? steps[0]);
  }
}

export function initScales(form) {
  form.addEventListener('input', updateRange, { capture: true });
  form.addEventListener('keydown', moveFocus);
}
