import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { useTranslation } from 'react-i18next';

import useServices from '../../hooks/useServices';
import Button from '../ui/Button';
import MessageState from '../ui/MessageState';
import Sheet from '../ui/Sheet';

/** Explains a refused permission or disabled location services, and is open while it is mounted. */
export default function LocationAccessSheet({ access, onClose }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const [cause, openSettings] =
    access === 'disabled'
      ? ['disabled', links.openLocationSettings]
      : ['denied', links.openSettings];

  return (
    <Sheet isVisible onClose={onClose}>
      <MessageState
        icon={faLocationCrosshairs}
        title={t(`map.position.${cause}.title`)}
        message={t(`map.position.${cause}.message`)}
      >
        <Button title={t('common.openSettings')} onPress={() => openSettings()} />
        <Button variant="text" title={t('common.notNow')} onPress={onClose} />
      </MessageState>
    </Sheet>
  );
}
