import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ui/ToastHost';
import useServices from './useServices';

/** Returns a function that opens a URL in another application and reports a failure. */
export default function useOpenUrl() {
  const { t } = useTranslation();
  const { links } = useServices();
  return (url) => links.openUrl(url).catch(() => showToast(t('common.cannotOpenLink')));
}
