import AppText from '../ui/AppText';

// An imported headline can be a whole paragraph, which would push the ratings off the screen.
const MAX_TITLE_LENGTH = 100;

export default function Headline({ text, color }) {
  return (
    <AppText
      variant={text.length > MAX_TITLE_LENGTH ? 'bodyBold' : 'title'}
      color={color}
      maxFontSizeMultiplier={1.6}
    >
      {text}
    </AppText>
  );
}
