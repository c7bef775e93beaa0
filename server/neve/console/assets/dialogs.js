/** Opens `dialog` and resolves to its return value when it closes. */
export function showDialog(dialog) {
  dialog.returnValue = '';
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => resolve(dialog.returnValue), { once: true });
  });
}

export async function confirmAction(message) {
  const dialog = document.getElementById('confirm-dialog');
  dialog.querySelector('[data-message]').textContent = message;
  return (await showDialog(dialog)) === 'confirmed';
}

export function initDialogs() {
  document.addEventListener('click', ({ target }) => {
    const dialogId = target.closest('[data-open-dialog]')?.dataset.openDialog;
    if (dialogId) showDialog(document.getElementById(dialogId));
    target.closest('[data-close-dialog]')?.closest('dialog').close();
  });
}
