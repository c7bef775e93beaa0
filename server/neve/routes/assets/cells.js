/** Offers to restore the proposed cells while the rose differs from them. */
export function initCellRestoration() {
  const button = document.getElementById('restore-cells-button');
  const proposedCells = button.dataset.cells.split(' ');
  const inputs = [...document.getElementsByName('cells')];
  const isChanged = ({ checked, value }) => checked !== proposedCells.includes(value);

  function updateButton() {
    button.hidden = !inputs.some(isChanged);
  }

  button.form.addEventListener('change', updateButton);
  button.addEventListener('click', () => {
    inputs[0].focus();
    inputs.filter(isChanged).forEach((input) => input.click());
  });
  updateButton();
}
