import { isProblemType } from './merge';
import { setProblemCount } from './problems';

export function readValues(form) {
  const data = new FormData(form);
  // The server trims text, so surrounding white space is not a difference.
  const readField = (name) => data.getAll(name).map((value) => value.trim());
  return Object.fromEntries([...data.keys()].map((name) => [name, readField(name)]));
}

/** Sets only the inputs that differ, so that the focus and the caret stay in place. */
export function writeValues(form, values) {
  setProblemCount(Object.keys(values).filter(isProblemType).length);
  for (const input of form.querySelectorAll('[name]')) {
    const fieldValues = values[input.name] ?? [];
    if (input.type === 'checkbox' || input.type === 'radio') {
      input.checked = fieldValues.includes(input.value);
    } else if (input.value.trim() !== fieldValues[0]) {
      input.value = fieldValues[0];
    }
  }
}
