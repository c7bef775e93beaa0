import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { findCoverImage, findPage, listChapterPages } from '../../domain/guide';
import useFormat from '../../hooks/useFormat';
import { selectLastPageId } from '../../store/guideProgress';
import ListCard from '../ui/ListCard';
import CoverCard from './CoverCard';
import GuideRow from './GuideRow';

export default function GuideContents({ guide }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const navigation = useNavigation();
  const lastPage = findPage(guide, useSelector(selectLastPageId));
  const coverPage = lastPage ?? guide.pages[0];

  function renderChapter(chapter) {
    const pages = listChapterPages(guide, chapter.number);
    return (
      <GuideRow
        key={chapter.number}
        image={findCoverImage(pages)}
        title={localizeField(chapter, 'title')}
        subtitle={t('guide.chapterSummary', { number: chapter.number, count: pages.length })}
        onPress={() => navigation.navigate('GuideChapter', { chapter: chapter.number })}
      />
    );
  }

  return (
    <>
      <CoverCard
        image={coverPage.images[0]}
        label={t(lastPage ? 'guide.continueReading' : 'guide.startReading')}
        title={localizeField(coverPage, 'title')}
        onPress={() => navigation.navigate('GuidePage', { pageId: coverPage.id })}
      />
      <ListCard>{guide.chapters.map(renderChapter)}</ListCard>
    </>
  );
}
