import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../../assets/styles/tokens';
import { buildSearchIndex, searchPages } from '../../domain/guide';
import { parseQuery } from '../../domain/textSearch';
import { selectLanguage } from '../../store/settings';
import SearchResultList from '../resources/SearchResultList';
import MessageState from '../ui/MessageState';
import SearchField from '../ui/SearchField';
import SectionTitle from '../ui/SectionTitle';
import GuideContents from './GuideContents';
import SearchResultCard from './SearchResultCard';

/** The search field above its results or, without a query, the table of contents. */
export default function GuideBrowser({ guide }) {
  const { t } = useTranslation();
  const language = useSelector(selectLanguage);
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);
  const searchIndex = useMemo(() => buildSearchIndex(guide.pages, language), [guide, language]);
  const patterns = parseQuery(query);
  const isSearching = patterns.length > 0;
  const pages = isSearching ? searchPages(searchIndex, patterns) : [];

  return (
    <SearchResultList
      resourceNames={['guide']}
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
          <MessageState
            icon={faMagnifyingGlass}
            title={t('guide.noResults.title')}
            message={t('guide.noResults.message')}
          />
        ) : (
          <GuideContents guide={guide} />
        )
      }
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
});
