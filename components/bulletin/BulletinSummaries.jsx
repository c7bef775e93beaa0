import { faCloudSun } from '@fortawesome/free-solid-svg-icons/faCloudSun';
import { faGauge } from '@fortawesome/free-solid-svg-icons/faGauge';
import { faHillAvalanche } from '@fortawesome/free-solid-svg-icons/faHillAvalanche';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { useTranslation } from 'react-i18next';

import useFormat from '../../hooks/useFormat';
import TextSections from '../conditions/TextSections';

const SUMMARY_ICONS = {
  avalanche_summary: faHillAvalanche,
  snowpack_summary: faLayerGroup,
  weather_summary: faCloudSun,
};

export default function BulletinSummaries({ bulletin }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const summaries = Object.entries(SUMMARY_ICONS).map(([fieldName, icon]) => ({
    icon,
    title: t(`bulletin.summary.${fieldName}`),
    text: localizeField(bulletin, fieldName),
  }));
  const confidence = {
    icon: faGauge,
    title: t('bulletin.confidenceTitle'),
    text: bulletin.confidence && t(`bulletin.confidence.${bulletin.confidence}`),
  };
  return <TextSections title={t('bulletin.details')} sections={[...summaries, confidence]} />;
}
