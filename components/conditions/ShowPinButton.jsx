import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { useTranslation } from 'react-i18next';

import useShowOnMap from '../../hooks/useShowOnMap';
import Button from '../ui/Button';

export default function ShowPinButton({ pinType, pinId }) {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  return (
    <Button
      variant="outline"
      icon={faMap}
      title={t('common.showOnMap')}
      onPress={() => showOnMap({ pinType, pinId })}
    />
  );
}
