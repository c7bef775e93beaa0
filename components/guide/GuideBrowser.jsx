import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../../assets/styles/tokens';
import { buildSearchIndex, searchPages } from '../../domain/guide';
import { parseQuery } from '../../domain/textSearch';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import { selectLanguage } from '../../store/settings';
import MessageState from '../ui/MessageState';
import SearchField from '../ui/SearchField';
import SectionTitle from '../ui/SectionTitle';
import GuideContents from './GuideContents';
import SearchResultCard from './SearchResultCard';

/** The search field above its results or, without a query, the table of contents. */
export default function GuideBrowser({ guide }) {
  const { t } = useTranslation();
  const language = useSelector(selectLanguage);
  const refreshControlProps = usePullToRefresh(['guide']);
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);
  const searchIndex = useMemo(() => buildSearchIndex(guide.pages, language), [guide, language]);
  const patterns = parseQuery(query);
  const isSearching = patterns.length > 0;
  const pages = isSearching ? searchPages(searchIndex, patterns) : [];

  return (
    <FlatList
      data={pages}
      renderItem={({ item }) => <SearchResultCard guide={guide} page={item} query={query} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField
            value={typedQuery}
            onChangeText={setTypedQuery}
            placeholder={t('guide.search')}
          />
          {pages.length > 0 && (
            <SectionTitle title={t('guide.resultCount', { count: pages.length })} />
          )}
        </View>
      }
      ListEmptyComponent={
        isSearching ? (
          // At the top of the list, where the keyboard does not cover it.
          <View>
            <MessageState
              icon={faMagnifyingGlass}
              title={t('guide.noResults.title')}
              message={t('guide.noResults.message')}
            />
          </View>
        ) : (
          <GuideContents guide={guide} />
        )
      }
      refreshControl={<RefreshControl {...refreshControlProps} />}
      windowSize={5}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.page, gap: SPACING.gap },
  header: { gap: SPACING.gap },
});
