import { useState, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../assets/styles/tokens';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import SectionTitle from '../../components/ui/SectionTitle';
import Touchable from '../../components/ui/Touchable';
import { listControlGroups } from './controlGroups';

/** A tab on the left edge that opens the switches of the stand-ins. */
export default function DevPanel({ switches, services }) {
  const values = useSyncExternalStore(switches.subscribe, switches.getValues);
  const [isOpen, setIsOpen] = useState(false);
  if (values.isPanelHidden) return null;

  if (!isOpen) {
    return (
      <Touchable
        aria-label="Development switches"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      />
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.panel]}>
      <AppText variant="title">Development switches</AppText>
      <ScrollView contentContainerStyle={styles.groups}>
        {listControlGroups(switches, services).map(({ title, controls }) => (
          <View key={title} style={styles.groups}>
            <SectionTitle title={title} />
            <View style={styles.controls}>
              {controls.map(({ label, isSelected, onPress }) => (
                <Button
                  key={label}
                  title={label}
                  variant={isSelected ? 'primary' : 'tinted'}
                  onPress={onPress}
                />
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
      <Button variant="outline" title="Close" onPress={() => setIsOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '45%',
    width: 10,
    height: 56,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: COLORS.backdrop,
  },
  panel: {
    padding: SPACING.page,
    paddingVertical: 48,
    gap: SPACING.gap,
    backgroundColor: COLORS.surface,
  },
  groups: { gap: 6 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
