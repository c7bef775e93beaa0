import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { findChapter } from '../../domain/guide';
import { extractPlainText } from '../../domain/markdown';
import { buildExcerpt, markMatches, parseQuery } from '../../domain/textSearch';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import { preventSymbolLigatures } from '../ui/ligatures';
import HighlightedSegments from './HighlightedSegments';

function SearchResultCard({ guide, page, query }) {
  const { localizeField } = useFormat();
  const navigation = useNavigation();
  const patterns = parseQuery(query);
  const title = preventSymbolLigatures(localizeField(page, 'title'));
  const body = preventSymbolLigatures(extractPlainText(localizeField(page, 'body')));

  const openPage = () => navigation.navigate('GuidePage', { pageId: page.id, query });

  return (
    <Card onPress={openPage} style={styles.card}>
      <AppText variant="label" color="accentText">
        {localizeField(findChapter(guide, page.chapter), 'title')}
      </AppText>
      <AppText variant="heading">
        <HighlightedSegments segments={markMatches(title, patterns)} />
      </AppText>
      <AppText color="textSecondary">
        <HighlightedSegments segments={buildExcerpt(body, patterns)} />
      </AppText>
    </Card>
  );
}

export default memo(SearchResultCard);

const styles = StyleSheet.create({
  card: { gap: 3 },
});
