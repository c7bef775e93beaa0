import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faPersonSkiingNordic } from '@fortawesome/free-solid-svg-icons/faPersonSkiingNordic';
import { faSnowflake } from '@fortawesome/free-solid-svg-icons/faSnowflake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../assets/styles/tokens';
import AppText from '../components/ui/AppText';
import Icon from '../components/ui/Icon';
import Touchable from '../components/ui/Touchable';

const TABS = {
  Conditions: { icon: faSnowflake, labelKey: 'common.tabs.conditions' },
  Map: { icon: faMap, labelKey: 'common.tabs.map' },
  Routes: { icon: faPersonSkiingNordic, labelKey: 'common.tabs.routes' },
  Guide: { icon: faBookOpen, labelKey: 'common.tabs.guide' },
  More: { icon: faEllipsis, labelKey: 'common.tabs.more' },
};

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();

  function openTab(route) {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={icon} size={19} color={color} />
            </View>
            <AppText
              variant="captionBold"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: 6,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  tab: { flex: 1, paddingTop: 8, paddingBottom: 6, alignItems: 'center', gap: 1 },
  indicator: {
    width: 54,
    height: 30,
    overflow: 'hidden',
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIndicator: { backgroundColor: COLORS.accentBackground },
  label: { fontSize: 11 },
});
