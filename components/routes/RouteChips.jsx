import { faArrowTrendDown } from '@fortawesome/free-solid-svg-icons/faArrowTrendDown';
import { faArrowTrendUp } from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROUTE_COLORS } from '../../assets/styles/tokens';
import Chip from '../ui/Chip';
import AtesSymbol from './AtesSymbol';

export const ROUTE_KIND_ICONS = { ascent: faArrowTrendUp, descent: faArrowTrendDown };

/** A route's type and ATES class, which are free for all. `children` are further chips. */
export default function RouteChips({ route, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Chip
        icon={ROUTE_KIND_ICONS[route.kind]}
        colors={ROUTE_COLORS[route.kind]}
        label={t(`terms.routeKind.${route.kind}`)}
      />
      <Chip leading={<AtesSymbol rating={route.ates} />} label={t(`terms.ates.${route.ates}`)} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
