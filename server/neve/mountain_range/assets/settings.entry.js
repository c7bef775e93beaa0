// Adds and removes the rows of the contact and credit lists.

import './settings.css';

function addRow(card) {
  const index = Number(card.dataset.lastIndex) + 1;
  card.dataset.lastIndex = index;
  const list = card.querySelector('.list');
  const rowHtml = card.querySelector('template').innerHTML.replaceAll('ROW_INDEX', index);
  list.insertAdjacentHTML('beforeend', rowHtml);
  list.lastElementChild.querySelector('input').focus();
}

function removeRow(card, row) {
  row.remove();
  card.closest('form').dataset.unsaved = '';
  card.querySelector('[data-add-row]').focus();
}

for (const card of document.querySelectorAll('[data-last-index]')) {
  card.addEventListener('click', ({ target }) => {
    if (target.closest('[data-add-row]')) addRow(card);
    if (target.closest('[data-remove-row]')) removeRow(card, target.closest('li'));
  });
}
