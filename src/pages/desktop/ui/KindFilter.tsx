import {SEARCH_KINDS, type SearchKind} from '@keychime/protocol';
import {memo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {Chip} from '../../../shared/ui';

/** An undefined kind selects all kinds. */
type Props = {selectedKind?: SearchKind; onChange(kind?: SearchKind): void};

export const KindFilter = memo(function KindFilter({selectedKind, onChange}: Props) {
  return (
    <View role="radiogroup" aria-label={t('desktop.search.filters')}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {[undefined, ...SEARCH_KINDS].map(kind => (
          <Chip
            key={kind ?? 'all'}
            role="radio"
            label={t(`desktop.kinds.${kind ?? 'all'}`)}
            isSelected={kind === selectedKind}
            onPress={() => onChange(kind)}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  chips: {gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs + 2},
});
