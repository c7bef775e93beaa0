import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { useTranslation } from 'react-i18next';

import useFormat from '../../hooks/useFormat';
import useOpenUrl from '../../hooks/useOpenUrl';
import useResourceData from '../../hooks/useResourceData';
import Icon from '../ui/Icon';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';

export default function AttributionList() {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const openUrl = useOpenUrl();
  const rangeAttributions = useResourceData('range')?.range?.attributions ?? [];
  const forecast = useResourceData('publicForecast')?.forecast;

  const attributions = [
    ...rangeAttributions.map((source) => ({
      text: localizeField(source, 'text'),
      url: source.url,
    })),
    ...(forecast ? [{ text: localizeField(forecast, 'attribution') }] : []),
    { text: t('settings.about.reportsCredit') },
    { text: t('settings.about.softwareCredit') },
  ];

  return (
    <ListCard>
      {attributions.map(({ text, url }, index) => (
        <ListRow
          key={index}
          title={text}
          titleVariant="body"
          onPress={url ? () => openUrl(url) : undefined}
          trailing={url ? <Icon icon={faArrowUpRightFromSquare} size={13} color="accent" /> : null}
        />
      ))}
    </ListCard>
  );
}
