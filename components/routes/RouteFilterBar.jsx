import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../../assets/styles/tokens';
import { ASPECTS } from '../../domain/cells';
import { isFilterLocked } from '../../domain/routeFilters';
import { ATES_CLASSES, DIFFICULTIES, ROUTE_KINDS } from '../../domain/routeTerrain';
import { selectHasPremiumAccess } from '../../store/entitlement';
import AtesSymbol from './AtesSymbol';
import FilterChip from './FilterChip';
import FilterSheet from './FilterSheet';

function getOptionsByField(t, sectors) {
  const listOptions = (values, keyPrefix) =>
    values.map((value) => ({ value, label: t(`${keyPrefix}.${value}`) }));
  return {
    sector_id: sectors.map(({ id, name }) => ({ value: id, label: name })),
    ates: listOptions(ATES_CLASSES, 'terms.ates').map((option) => ({
      ...option,
      symbol: <AtesSymbol rating={option.value} size={14} />,
    })),
    kind: listOptions(ROUTE_KINDS, 'terms.routeKind'),
    difficulty: DIFFICULTIES.map((value) => ({
      value,
      label: t('routes.difficulty', { difficulty: value }),
    })),
    aspect: listOptions(ASPECTS, 'terms.aspect'),
  };
}

export default function RouteFilterBar({ sectors, criteria, resultCount, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAccess = useSelector(selectHasPremiumAccess);
  const optionsByField = getOptionsByField(t, sectors);
  const [openFieldName, setOpenFieldName] = useState(null);
  const { filters, isSavedOnly } = criteria;

  function openFilter(fieldName) {
    Keyboard.dismiss();
    setOpenFieldName(fieldName);
  }

  function renderChip([fieldName, options]) {
    const title = t(`routes.filters.${fieldName}`);
    if (isFilterLocked(fieldName, hasAccess)) {
      const openPaywall = () => navigation.navigate('Paywall');
      return <FilterChip key={fieldName} label={title} icon={faLock} onPress={openPaywall} />;
    }
    const selectedOptions = options.filter(({ value }) => filters[fieldName].includes(value));
    return (
      <FilterChip
        key={fieldName}
        label={selectedOptions.map(({ label }) => label).join(', ') || title}
        icon={faChevronDown}
        isActive={selectedOptions.length > 0}
        onPress={() => openFilter(fieldName)}
      />
    );
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {Object.entries(optionsByField).map(renderChip)}
        <FilterChip
          label={t('routes.filters.saved')}
          icon={faBookmark}
          isActive={isSavedOnly}
          onPress={() => onChange({ isSavedOnly: !isSavedOnly })}
        />
      </ScrollView>
      {openFieldName && (
        <FilterSheet
          title={t(`routes.filters.${openFieldName}`)}
          options={optionsByField[openFieldName]}
          values={filters[openFieldName]}
          resultCount={resultCount}
          onChange={(values) => onChange({ filters: { ...filters, [openFieldName]: values } })}
          onClose={() => setOpenFieldName(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SPACING.page },
  chips: { paddingHorizontal: SPACING.page, gap: 8 },
});
