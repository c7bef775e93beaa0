import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faSignsPost } from '@fortawesome/free-solid-svg-icons/faSignsPost';
import { useTranslation } from 'react-i18next';

import TextSections from '../conditions/TextSections';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';

/** Explains an avalanche problem `type`. It is open while it is mounted. */
export default function ProblemSheet({ type, onClose }) {
  const { t } = useTranslation();
  const sections = [
    { icon: faEye, title: t('glossary.signsTitle'), text: t(`glossary.problem.${type}.signs`) },
    {
      icon: faSignsPost,
      title: t('glossary.responseTitle'),
      text: t(`glossary.problem.${type}.response`),
    },
  ];
  return (
    <Sheet isVisible title={t(`bulletin.problemType.${type}`)} onClose={onClose}>
      <AppText variant="reading">{t(`glossary.problem.${type}.definition`)}</AppText>
      <TextSections sections={sections} />
      <Button variant="tinted" title={t('glossary.dismiss')} onPress={onClose} />
    </Sheet>
  );
}
