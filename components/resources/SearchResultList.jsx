import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { SPACING } from '../../assets/styles/tokens';
import usePullToRefresh from '../../hooks/usePullToRefresh';

/** A FlatList whose header holds a SearchField. Pull to refresh requests `resourceNames`. */
export default function SearchResultList({ resourceNames, ...listProps }) {
  const refreshControlProps = usePullToRefresh(resourceNames);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      automaticallyAdjustKeyboardInsets
      // An edge-to-edge Android window does not shrink, so the keyboard would cover the last rows.
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // Without flexGrow, the no-match message stays at the top, clear of the keyboard.
  content: { padding: SPACING.page, gap: SPACING.gap },
});
