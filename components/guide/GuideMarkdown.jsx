import { memo } from 'react';
import { ScrollView, Text, useWindowDimensions, View } from 'react-native';
import Markdown from 'react-native-markdown-display';

import { markdownParser } from '../../domain/markdown';
import { markMatches, parseQuery } from '../../domain/textSearch';
import useOpenUrl from '../../hooks/useOpenUrl';
import { preventSymbolLigatures } from '../ui/ligatures';
import GuideFigure from './GuideFigure';
import HighlightedSegments from './HighlightedSegments';
import { markdownStyles as styles } from './markdownStyles';

const MIN_COLUMN_WIDTH = 130;

function renderHeading({ key, type }, children) {
  return (
    <Text key={key} role="heading" style={styles[type]}>
      {children}
    </Text>
  );
}

// The library's rule gives bullets to a numbered list inside a bulleted one.
function renderListItem({ key, index }, children, [list]) {
  const marker = list.type === 'ordered_list' ? `${(list.attributes.start ?? 1) + index}.` : '•';
  return (
    <View key={key} style={styles.list_item}>
      <Text style={styles.listMarker}>{marker}</Text>
      <View style={styles.listContent}>{children}</View>
    </View>
  );
}

function renderCell({ key, index }, children) {
  return (
    <View key={key} style={[styles.cell, index === 0 && styles.firstCell]}>
      {children}
    </View>
  );
}

const STATIC_RULES = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderHeading])),
  list_item: renderListItem,
  th: renderCell,
  td: renderCell,
  // The library's rule breaks the line, unlike CommonMark and the console's preview.
  softbreak: () => ' ',
};

function GuideMarkdown({ body, images, query = '' }) {
  const openUrl = useOpenUrl();
  const { fontScale } = useWindowDimensions();
  const patterns = parseQuery(query);

  // The library's rule spreads `key` into props and requests the image from the network.
  function renderImage({ key, attributes: { src, alt } }) {
    return <GuideFigure key={key} image={images.find(({ url }) => url === src)} caption={alt} />;
  }

  function renderText({ key, content }, _children, _parents, _styles, inheritedStyle) {
    const text = preventSymbolLigatures(content);
    return (
      <Text key={key} style={inheritedStyle}>
        {patterns.length > 0 ? (
          <HighlightedSegments segments={markMatches(text, patterns)} />
        ) : (
          text
        )}
      </Text>
    );
  }

  function renderTable({ key, children: [head] }, children) {
    const columnCount = head.children[0].children.length;
    const width = columnCount * MIN_COLUMN_WIDTH * fontScale;
    return (
      <ScrollView
        key={key}
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={[styles.tableContainer, { width }]}
      >
        <View style={styles.table}>{children}</View>
      </ScrollView>
    );
  }

  return (
    <Markdown
      markdownit={markdownParser}
      rules={{ ...STATIC_RULES, image: renderImage, table: renderTable, text: renderText }}
      mergeStyle={false}
      style={styles}
      onLinkPress={openUrl}
    >
      {body}
    </Markdown>
  );
}

// The library generates new keys on each render, which remounts every image.
export default memo(GuideMarkdown);
