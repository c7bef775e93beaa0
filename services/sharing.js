import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const deviceSharing = {
  shareText: (message) => Share.share({ message }),

  async shareFile({ fileName, text, mimeType, uniformTypeIdentifier }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifier });
  },
};
