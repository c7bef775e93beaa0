import { useTranslation } from 'react-i18next';

import CoverCard from '../../components/guide/CoverCard';
import GuideRow from '../../components/guide/GuideRow';
import MissingPageState from '../../components/guide/MissingPageState';
import ResourceScreen from '../../components/resources/ResourceScreen';
import ResourceView from '../../components/resources/ResourceView';
import ListCard from '../../components/ui/ListCard';
import {
  estimateReadingMinutes,
  findChapter,
  findCoverImage,
  listChapterPages,
} from '../../domain/guide';
import useFormat from '../../hooks/useFormat';
import useResourceData from '../../hooks/useResourceData';

export default function GuideChapterScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const guide = useResourceData('guide');
  const chapter = findChapter(guide, Number(route.params.chapter));

  function renderChapter() {
    if (!chapter) return <MissingPageState />;
    const pages = listChapterPages(guide, chapter.number);
    return (
      <>
        <CoverCard
          image={findCoverImage(pages)}
          label={t('guide.chapterSummary', { number: chapter.number, count: pages.length })}
          title={localizeField(chapter, 'title')}
        />
        <ListCard>
          {pages.map((page) => (
            <GuideRow
              key={page.id}
              image={page.images[0]}
              title={localizeField(page, 'title')}
              subtitle={t('guide.readingTime', {
                minutes: estimateReadingMinutes(localizeField(page, 'body')),
              })}
              onPress={() => navigation.navigate('GuidePage', { pageId: page.id })}
            />
          ))}
        </ListCard>
      </>
    );
  }

  return (
    <ResourceScreen title={t('guide.title')} resourceNames={['guide']}>
      <ResourceView resourceName="guide" skeletonHeights={[190, 360]}>
        {renderChapter}
      </ResourceView>
    </ResourceScreen>
  );
}
