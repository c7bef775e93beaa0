import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';

import Notice from '../ui/Notice';

/** Explains a `status` of getRouteBulletin other than 'current'. */
export default function BulletinStatusNotice({ status, onPress }) {
  const { t } = useTranslation();
  return (
    <Notice
      variant="warning"
      icon={faTriangleExclamation}
      title={t(`routes.bulletin.${status}.title`)}
      message={t(`routes.bulletin.${status}.message`)}
      onPress={onPress}
    />
  );
}
