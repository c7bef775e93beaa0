import Screen from '../../components/ui/Screen';

export default function GuideChapterScreen() {
  return <Screen title="GuideChapter" />;
}
