import { useTranslation } from 'react-i18next';

import { ATES_CLASSES } from '../../domain/routeTerrain';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';
import Sheet from '../ui/Sheet';
import AtesSymbol from './AtesSymbol';

export default function AtesSheet({ isVisible, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('routes.ates.title')}>
      <AppText color="textSecondary">{t('routes.ates.introduction')}</AppText>
      <ListCard>
        {ATES_CLASSES.map((rating) => (
          <ListRow
            key={rating}
            leading={<AtesSymbol rating={rating} size={18} />}
            title={t(`terms.ates.${rating}`)}
            titleVariant="heading"
            subtitle={t(`routes.ates.${rating}.meaning`)}
          />
        ))}
      </ListCard>
      <Button variant="tinted" title={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}
