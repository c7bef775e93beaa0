// A phrase's checkbox adds or removes its line in the advice of both languages.

const LANGUAGES = ['fr', 'en'];

const list = document.getElementById('phrase-list');
const getAdviceInput = (language) => document.getElementById(`advice_${language}`);

function readLines(language) {
  const lines = getAdviceInput(language).value.split('\n');
  return lines.map((line) => line.trim()).filter(Boolean);
}

function togglePhrase({ target: { checked, dataset: texts } }) {
  for (const language of LANGUAGES) {
    const lines = readLines(language).filter((line) => line !== texts[language]);
    getAdviceInput(language).value = (checked ? [...lines, texts[language]] : lines).join('\n');
  }
  getAdviceInput('fr').dispatchEvent(new Event('input', { bubbles: true }));
}

export function renderPhrases() {
  for (const checkbox of list.querySelectorAll('input')) {
    const isInAdvice = (language) => readLines(language).includes(checkbox.dataset[language]);
    checkbox.checked = LANGUAGES.every(isInAdvice);
  }
}

export function initPhrases() {
  list.addEventListener('change', togglePhrase);
}
