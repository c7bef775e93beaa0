import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { COLORS } from '../../assets/styles/tokens';
import AdjacentPages from '../../components/guide/AdjacentPages';
import GuideMarkdown from '../../components/guide/GuideMarkdown';
import MissingPageState from '../../components/guide/MissingPageState';
import ResourceScreen from '../../components/resources/ResourceScreen';
import ResourceView from '../../components/resources/ResourceView';
import AppText from '../../components/ui/AppText';
import { findChapter, findPage, listChapterPages } from '../../domain/guide';
import useFormat from '../../hooks/useFormat';
import useResourceData from '../../hooks/useResourceData';
import { setLastPageId } from '../../store/guideProgress';

/** The optional `query` parameter highlights the words that a search found. */
export default function GuidePageScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const dispatch = useDispatch();
  const { pageId, query } = route.params;
  const guide = useResourceData('guide');
  const page = findPage(guide, pageId);
  const chapter = findChapter(guide, page?.chapter);

  useEffect(() => {
    if (page) dispatch(setLastPageId(page.id));
  }, [dispatch, page]);

  function renderPage() {
    if (!page) return <MissingPageState />;
    return (
      <>
        <AppText role="heading" variant="display">
          {localizeField(page, 'title')}
        </AppText>
        <GuideMarkdown body={localizeField(page, 'body')} images={page.images} query={query} />
        <AdjacentPages
          guide={guide}
          page={page}
          onOpen={({ id }) => navigation.replaceParams({ pageId: id })}
        />
      </>
    );
  }

  return (
    // The key makes each page start at the top.
    <ResourceScreen
      key={pageId}
      title={chapter ? localizeField(chapter, 'title') : t('guide.title')}
      headerDetail={
        page &&
        t('guide.position', {
          number: page.order,
          total: listChapterPages(guide, page.chapter).length,
        })
      }
      resourceNames={['guide']}
      contentContainerStyle={page && styles.page}
    >
      <ResourceView resourceName="guide" skeletonHeights={[72, 220, 160]}>
        {renderPage}
      </ResourceView>
    </ResourceScreen>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: 20, paddingHorizontal: 20, gap: 16, backgroundColor: COLORS.surface },
});
