import { render, screen } from '@testing-library/react-native';

import AppText from '../../../components/ui/AppText';

it.each([
  ['<-10 °C', '<\u200C-10 °C'],
  ['-5--10 °C', '-5-\u200C-10 °C'],
  ['size <3 slabs', 'size <\u200C3 slabs'],
  ['(c) cornices', '(\u200Cc) cornices'],
  ['east-facing (cold)', 'east-facing (cold)'],
])('keeps the characters of "%s" separate', (text, expected) => {
  render(<AppText>{text}</AppText>);

  expect(screen.getByText(expected)).toBeVisible();
});
