import { StyleSheet, Text } from 'react-native';

import { COLORS } from '../../assets/styles/tokens';

/** The children of a Text, from the segments that domain/textSearch.js returns. */
export default function HighlightedSegments({ segments }) {
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const styles = StyleSheet.create({
  match: { color: COLORS.text, backgroundColor: COLORS.accentOnDark },
});
