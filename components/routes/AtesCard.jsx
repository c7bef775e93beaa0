import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Icon from '../ui/Icon';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';
import AtesSheet from './AtesSheet';

export default function AtesCard({ rating }) {
  const { t } = useTranslation();
  const [isScaleOpen, setIsScaleOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          title={t(`routes.ates.${rating}.title`)}
          subtitle={t(`routes.ates.${rating}.meaning`)}
          trailing={<Icon icon={faCircleInfo} size={18} color="iconMuted" />}
          onPress={() => setIsScaleOpen(true)}
        />
      </ListCard>
      <AtesSheet isVisible={isScaleOpen} onClose={() => setIsScaleOpen(false)} />
    </>
  );
}
