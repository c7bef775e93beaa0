import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useClosurePeriodFormat from '../../hooks/useClosurePeriodFormat';
import useFormat from '../../hooks/useFormat';
import useRouteById from '../../hooks/useRouteById';
import useSectorById from '../../hooks/useSectorById';
import useShowOnMap from '../../hooks/useShowOnMap';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import ListRow from '../ui/ListRow';
import { CLOSURE_ICONS } from './closureIcons';

export default function ClosureCard({ closure }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const formatClosurePeriod = useClosurePeriodFormat();
  const showOnMap = useShowOnMap();
  const route = useRouteById(closure.route_id);
  const sector = useSectorById(closure.sector_id);
  const text = localizeField(closure, 'text');

  return (
    <Card style={styles.card}>
      <ListRow
        icon={CLOSURE_ICONS[closure.kind]}
        title={localizeField(closure, 'title')}
        titleVariant="heading"
        subtitle={route ? localizeField(route, 'name') : sector?.name}
      />
      <Chip variant="dark" label={formatClosurePeriod(closure)} />
      {text !== '' && <AppText variant="reading">{text}</AppText>}
      {(route || sector) && (
        <Button
          variant="outline"
          icon={faMap}
          title={t('common.showOnMap')}
          onPress={() => showOnMap(route ? { routeId: route.id } : { sectorId: sector.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, gap: 10 },
});
