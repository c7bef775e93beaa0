/** Returns a function that calls `handleValue` unless its JSON value equals the previous one. */
export function skipRepeatedValues(handleValue) {
  let previousText;
  return (value) => {
    const text = JSON.stringify(value);
    if (text === previousText) return;
    previousText = text;
    handleValue(value);
  };
}
