import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { COLORS } from '../assets/styles/tokens';
import { refreshResources } from '../store/resources/thunks';

/** Returns the props of a RefreshControl that always requests the named resources. */
export default function usePullToRefresh(resourceNames) {
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await dispatch(refreshResources(resourceNames));
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: COLORS.accent,
    colors: [COLORS.accent],
  };
}
