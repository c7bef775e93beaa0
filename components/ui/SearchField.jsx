import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { COLORS, FONTS, MIN_TOUCH_SIZE, RADII } from '../../assets/styles/tokens';
import Icon from './Icon';
import IconButton from './IconButton';

const MAX_QUERY_LENGTH = 100;

const dismissKeyboardOnBlur = () => () => Keyboard.dismiss();

export default function SearchField({ value, onChangeText, placeholder }) {
  const { t } = useTranslation();
  useFocusEffect(dismissKeyboardOnBlur);
  return (
    <View style={styles.field}>
      <Icon icon={faMagnifyingGlass} size={14} color="textSecondary" />
      <TextInput
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={COLORS.textSecondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={faXmark}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: 16,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.full,
    backgroundColor: COLORS.surface,
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: COLORS.text,
    fontFamily: FONTS.medium,
    fontSize: 15,
  },
});
