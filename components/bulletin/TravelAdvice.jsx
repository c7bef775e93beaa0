import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { useTranslation } from 'react-i18next';

import useFormat from '../../hooks/useFormat';
import Icon from '../ui/Icon';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';
import SectionTitle from '../ui/SectionTitle';

export default function TravelAdvice({ bulletin }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const items = localizeField(bulletin, 'advice')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  if (items.length === 0) return null;

  return (
    <>
      <SectionTitle variant="title" title={t('bulletin.advice')} />
      <ListCard>
        {items.map((item, index) => (
          <ListRow
            key={index}
            leading={<Icon icon={faDiamondTurnRight} size={17} color="accent" />}
            title={item}
            titleVariant="body"
          />
        ))}
      </ListCard>
    </>
  );
}
