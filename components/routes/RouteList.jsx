import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { buildRouteIndex, EMPTY_FILTERS, filterRoutes } from '../../domain/routeFilters';
import useFormat from '../../hooks/useFormat';
import { selectHasPremiumAccess } from '../../store/entitlement';
import { selectSavedRouteIds } from '../../store/savedRoutes';
import SearchResultList from '../resources/SearchResultList';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import MessageState from '../ui/MessageState';
import SearchField from '../ui/SearchField';
import SectionTitle from '../ui/SectionTitle';
import RouteCard from './RouteCard';
import RouteFilterBar from './RouteFilterBar';

const EMPTY_CRITERIA = { query: '', filters: EMPTY_FILTERS, isSavedOnly: false };

const renderRoute = ({ item }) => <RouteCard route={item} />;

/** The searchable list. Pull to refresh requests `resourceNames`. */
export default function RouteList({ routes, sectors, resourceNames }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const hasAccess = useSelector(selectHasPremiumAccess);
  const savedRouteIds = useSelector(selectSavedRouteIds);

  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
  const updateCriteria = (changes) => setCriteria({ ...criteria, ...changes });
  const routeIndex = useMemo(
    () => buildRouteIndex(routes, (route) => localizeField(route, 'name')),
    [routes, localizeField],
  );
  const requiredIds = criteria.isSavedOnly ? savedRouteIds : null;
  const matchingRoutes = filterRoutes(routeIndex, { ...criteria, requiredIds, hasAccess });
  const emptyReason = requiredIds?.length === 0 ? 'noSaved' : 'noResults';

  return (
    <SearchResultList
      resourceNames={resourceNames}
      data={matchingRoutes}
      renderItem={renderRoute}
      initialNumToRender={6}
      windowSize={7}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField
            value={criteria.query}
            onChangeText={(query) => updateCriteria({ query })}
            placeholder={t('routes.search', { count: routes.length })}
          />
          <RouteFilterBar
            sectors={sectors}
            criteria={criteria}
            resultCount={matchingRoutes.length}
            onChange={updateCriteria}
          />
          <SectionTitle title={t('routes.count', { count: matchingRoutes.length })} />
          {hasAccess && matchingRoutes.length > 0 && (
            <AppText variant="caption" color="textSecondary">
              {t('routes.bulletin.limits')}
            </AppText>
          )}
        </View>
      }
      ListEmptyComponent={
        <MessageState
          icon={emptyReason === 'noSaved' ? faBookmark : faMagnifyingGlass}
          title={t(`routes.${emptyReason}.title`)}
          message={t(`routes.${emptyReason}.message`)}
        >
          <Button
            variant="outline"
            title={t('routes.filters.clearAll')}
            onPress={() => setCriteria(EMPTY_CRITERIA)}
          />
        </MessageState>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 6 },
});
