import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../assets/styles/tokens';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';

const DIRECTIONS = [
  {
    name: 'next',
    step: 1,
    icon: faChevronRight,
    variant: 'dark',
    labelColor: 'accentOnDark',
    titleColor: 'textOnDark',
  },
  {
    name: 'previous',
    step: -1,
    icon: faChevronLeft,
    variant: 'light',
    labelColor: 'textSecondary',
    titleColor: 'text',
  },
];

/** Links to the next and the previous page, across chapters. */
export default function AdjacentPages({ guide, page, onOpen }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();

  function renderLink({ name, step, icon, variant, labelColor, titleColor }) {
    const target = guide.pages[guide.pages.indexOf(page) + step];
    if (!target) return null;
    return (
      <Card
        key={name}
        variant={variant}
        onPress={() => onOpen(target)}
        style={[styles.link, styles[name]]}
      >
        <View style={styles.text}>
          <AppText variant="label" color={labelColor}>
            {t(`guide.${name}`)}
            {target.chapter !== page.chapter &&
              ` · ${t('guide.chapter', { number: target.chapter })}`}
          </AppText>
          <AppText variant="heading" color={titleColor}>
            {localizeField(target, 'title')}
          </AppText>
        </View>
        <Icon icon={icon} color={labelColor} />
      </Card>
    );
  }

  return <View style={styles.links}>{DIRECTIONS.map(renderLink)}</View>;
}

const styles = StyleSheet.create({
  links: { marginTop: 'auto', paddingTop: SPACING.gap, gap: 10 },
  link: { paddingHorizontal: 18, alignItems: 'center', gap: SPACING.gap },
  next: { flexDirection: 'row' },
  previous: { flexDirection: 'row-reverse' },
  text: { flex: 1 },
});
