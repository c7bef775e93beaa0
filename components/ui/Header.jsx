import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../../assets/styles/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

// The header does not scroll, so unlimited scaling would leave no room for the content.
const MAX_FONT_SCALE = 1.3;

export default function Header({ title, detail, action, onBack }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.row, onBack && styles.rowWithBack, action && styles.rowWithAction]}>
        {onBack && (
          <IconButton
            variant="onDark"
            icon={faChevronLeft}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <AppText
          role="heading"
          variant="title"
          color="textOnDark"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText
            variant="caption"
            color="textSecondaryOnDark"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.detail}
          >
            {detail}
          </AppText>
        )}
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 3,
    borderBottomColor: COLORS.headerLine,
    backgroundColor: COLORS.surfaceDark,
  },
  row: {
    minHeight: 52,
    paddingHorizontal: SPACING.page,
    flexDirection: 'row',
    alignItems: 'center',
  },
  rowWithBack: { paddingLeft: 2 },
  rowWithAction: { paddingRight: 2 },
  title: { flex: 1 },
  detail: { maxWidth: '45%', marginLeft: 8, textAlign: 'right' },
});
