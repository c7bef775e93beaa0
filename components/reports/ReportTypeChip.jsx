import { faHillAvalanche } from '@fortawesome/free-solid-svg-icons/faHillAvalanche';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faPersonSkiingNordic } from '@fortawesome/free-solid-svg-icons/faPersonSkiingNordic';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';

import Chip from '../ui/Chip';

const REPORT_ICONS = {
  incident: faTriangleExclamation,
  avalanche: faHillAvalanche,
  instability: faLayerGroup,
  conditions: faPersonSkiingNordic,
};

export default function ReportTypeChip({ type }) {
  const { t } = useTranslation();
  return (
    <Chip
      variant={type === 'conditions' ? 'accent' : 'dark'}
      icon={REPORT_ICONS[type]}
      label={t(`reports.type.${type}`)}
    />
  );
}
