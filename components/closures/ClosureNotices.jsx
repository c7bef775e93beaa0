import { useNavigation } from '@react-navigation/native';

import { isRouteAffected } from '../../domain/closures';
import useClosurePeriodFormat from '../../hooks/useClosurePeriodFormat';
import useClosures from '../../hooks/useClosures';
import useFormat from '../../hooks/useFormat';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';
import { CLOSURE_ICONS } from './closureIcons';

/**
 * Lists the closures of `route`, of `sectorId`, or of the whole range; nothing if there are none.
 * A sheet passes `onNavigate` to close itself.
 */
export default function ClosureNotices({ route, sectorId, onNavigate }) {
  const navigation = useNavigation();
  const { localizeField } = useFormat();
  const formatClosurePeriod = useClosurePeriodFormat();
  const closures = useClosures()
    .filter((closure) => !route || isRouteAffected(closure, route))
    .filter((closure) => !sectorId || closure.sector_id === sectorId);
  if (closures.length === 0) return null;

  function openClosures() {
    onNavigate?.();
    navigation.navigate('Closures');
  }

  return (
    <ListCard>
      {closures.map((closure) => (
        <ListRow
          key={closure.id}
          icon={CLOSURE_ICONS[closure.kind]}
          title={localizeField(closure, 'title')}
          subtitle={formatClosurePeriod(closure)}
          onPress={openClosures}
        />
      ))}
    </ListCard>
  );
}
