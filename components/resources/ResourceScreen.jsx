import { RefreshControl } from 'react-native';

import usePullToRefresh from '../../hooks/usePullToRefresh';
import Screen from '../ui/Screen';
import ScrollPage from '../ui/ScrollPage';
import SavedAtBanner from './SavedAtBanner';

/** A scrolling screen with the "saved at" banner and pull to refresh for the named resources. */
export default function ResourceScreen({
  resourceNames,
  contentContainerStyle,
  children,
  ...screenProps
}) {
  const refreshControlProps = usePullToRefresh(resourceNames);
  return (
    <Screen {...screenProps}>
      <SavedAtBanner resourceNames={resourceNames} />
      <ScrollPage
        contentContainerStyle={contentContainerStyle}
        refreshControl={<RefreshControl {...refreshControlProps} />}
      >
        {children}
      </ScrollPage>
    </Screen>
  );
}
