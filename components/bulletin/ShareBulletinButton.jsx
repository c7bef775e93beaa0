import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import useFormat from '../../hooks/useFormat';
import useResourceData from '../../hooks/useResourceData';
import useServices from '../../hooks/useServices';
import { selectNowMs } from '../../store/device';
import IconButton from '../ui/IconButton';
import { showToast } from '../ui/ToastHost';
import { buildShareText } from './shareText';

export default function ShareBulletinButton({ bulletin }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { sharing } = useServices();
  const nowMs = useSelector(selectNowMs);
  const rangeName = useResourceData('range')?.range?.name;

  function shareBulletin() {
    sharing
      .shareText(buildShareText({ t, formatters, bulletin, rangeName, nowMs }))
      .catch(() => showToast(t('bulletin.shareFailed')));
  }

  return (
    <IconButton
      variant="onDark"
      icon={faShareNodes}
      label={t('bulletin.share')}
      onPress={shareBulletin}
    />
  );
}
