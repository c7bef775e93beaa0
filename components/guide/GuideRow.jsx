import { StyleSheet } from 'react-native';

import { RADII } from '../../assets/styles/tokens';
import useIsLargeText from '../../hooks/useIsLargeText';
import StoredImage from '../photos/StoredImage';
import ListRow from '../ui/ListRow';

/** A chapter or a page in a ListCard. */
export default function GuideRow({ image, title, subtitle, onPress }) {
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      aria-label={`${title}, ${subtitle}`}
      leading={!isLargeText && <StoredImage url={image?.thumbnail_url} style={styles.thumbnail} />}
      title={title}
      titleVariant="heading"
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 54, borderRadius: RADII.thumbnail },
});
