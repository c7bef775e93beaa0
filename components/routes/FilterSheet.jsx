import { faSquareCheck } from '@fortawesome/free-solid-svg-icons/faSquareCheck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../assets/styles/tokens';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';
import Sheet from '../ui/Sheet';

/** `options` is a list of { value, label, symbol }. */
export default function FilterSheet({ title, options, values, resultCount, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <ListCard>
        {options.map(({ value, label, symbol }) => {
          const isChecked = values.includes(value);
          return (
            <ListRow
              key={value}
              role="checkbox"
              aria-checked={isChecked}
              leading={symbol}
              title={label}
              trailing={
                isChecked ? (
                  <Icon icon={faSquareCheck} size={24} color="accent" />
                ) : (
                  <View style={styles.emptyCheckbox} />
                )
              }
              onPress={() =>
                onChange(isChecked ? values.filter((other) => other !== value) : [...values, value])
              }
            />
          );
        })}
      </ListCard>
      <View>
        <Button title={t('routes.filters.showResults', { count: resultCount })} onPress={onClose} />
        <Button
          variant="text"
          title={t('routes.filters.clearOne')}
          disabled={values.length === 0}
          onPress={() => onChange([])}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  emptyCheckbox: {
    width: 21,
    height: 21,
    margin: 1.5,
    borderWidth: 2,
    borderColor: COLORS.iconMuted,
    borderRadius: 4,
  },
});
