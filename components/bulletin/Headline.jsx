import { StyleSheet, View } from 'react-native';

import AppText from '../ui/AppText';

const MAX_TITLE_LENGTH = 100;

/**
 * An imported headline can have several long paragraphs, which would push the ratings off the
 * screen as a title. Only a short first paragraph is one; `bodyLineCount` limits the rest.
 */
export default function Headline({ text, color, bodyLineCount }) {
  const paragraphs = text.split(/\s*\n\s*/);
  const hasTitle = paragraphs[0].length <= MAX_TITLE_LENGTH;
  const body = paragraphs.slice(hasTitle ? 1 : 0).join('\n');
  return (
    <View style={styles.headline}>
      {hasTitle && (
        <AppText variant="title" color={color}>
          {paragraphs[0]}
        </AppText>
      )}
      {Boolean(body) && (
        <AppText
          variant={hasTitle ? 'body' : 'bodyBold'}
          color={color}
          numberOfLines={bodyLineCount}
        >
          {body}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 4 },
});
