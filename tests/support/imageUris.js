import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

export function listImageUris() {
  return screen
    .UNSAFE_queryAllByType(Image)
    .map(({ props }) => props.source.uri)
    .filter(Boolean);
}
