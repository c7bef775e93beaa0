// Adds, removes and orders the problem cards.

import { confirmAction } from '../../console/assets/dialogs';

const INDEXED_ATTRIBUTES = ['id', 'name', 'for', 'aria-labelledby', 'aria-describedby'];

const list = document.getElementById('problems');
const addButton = document.getElementById('add-problem');
const template = document.getElementById('problem-template');

function setCardIndex(card, index) {
  for (const element of [card, ...card.querySelectorAll('*')]) {
    for (const name of INDEXED_ATTRIBUTES.filter((name) => element.hasAttribute(name))) {
      const value = element.getAttribute(name);
      element.setAttribute(name, value.replace(/^problems-\d+/, `problems-${index}`));
    }
  }
}

function renumberCards() {
  [...list.children].forEach(setCardIndex);
}

export function setProblemCount(count) {
  while (list.children.length > count) list.lastElementChild.remove();
  while (list.children.length < count) list.append(template.content.cloneNode(true));
  renumberCards();
}

export function renderProblems() {
  [...list.children].forEach((card, index) => {
    const title = card.querySelector('h2');
    const [type] = card.querySelector('select').selectedOptions;
    const format = type.value ? title.dataset.format : title.dataset.untypedFormat;
    title.textContent = format.replace('{number}', index + 1).replace('{type}', type.text);
  });
  addButton.hidden = list.children.length >= Number(list.dataset.maxCount);
}

function reportEdit() {
  renumberCards();
  list.dispatchEvent(new Event('input', { bubbles: true }));
}

function addProblem() {
  setProblemCount(list.children.length + 1);
  reportEdit();
  list.lastElementChild.querySelector('select').focus();
}

async function handleCardAction({ target }) {
  const button = target.closest('[data-problem-action]');
  const card = target.closest('.problem');
  if (button?.dataset.problemAction === 'move') {
    card.after(card.previousElementSibling);
    reportEdit();
    card.querySelector('select').focus();
  } else if (button && (await confirmAction(button.dataset.question))) {
    card.remove();
    reportEdit();
    addButton.focus();
  }
}

export function initProblems() {
  addButton.addEventListener('click', addProblem);
  list.addEventListener('click', handleCardAction);
}
