import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../assets/styles/tokens';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import ListCard from '../ui/ListCard';
import SectionTitle from '../ui/SectionTitle';

/** A card of titled paragraphs. `sections` is a list of { icon, title, text }; blank ones are omitted. */
export default function TextSections({ title, sections }) {
  const filledSections = sections.filter(({ text }) => text);
  if (filledSections.length === 0) return null;

  return (
    <>
      {Boolean(title) && <SectionTitle variant="title" title={title} />}
      <ListCard>
        {filledSections.map((section) => (
          <View key={section.title} style={styles.section}>
            <View style={styles.header}>
              <Icon icon={section.icon} color="accent" />
              <AppText role="heading" variant="heading" style={styles.title}>
                {section.title}
              </AppText>
            </View>
            <AppText variant="reading" color="textSecondary">
              {section.text}
            </AppText>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: SPACING.gap, gap: 4 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
