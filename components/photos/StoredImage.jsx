import { Image } from 'expo-image';

import useServices from '../../hooks/useServices';

/** An image of the API. `url` is `/files/{key}`; other props go to expo-image. */
export default function StoredImage({ url, ...imageProps }) {
  const { api } = useServices();
  return <Image source={{ uri: api.resolveUrl(url) }} {...imageProps} />;
}
