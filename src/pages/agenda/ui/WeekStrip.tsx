import {daysInWeek, millisecondsInDay} from 'date-fns/constants';
import {View} from 'react-native';
import {sizes, spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {addDaysToDate, formatDate, useRegionalSettings} from '../../../shared/lib';
import {createThemedStyles, SpringPressable, Text} from '../../../shared/ui';
import {formatLongDate} from '../model/buildAgenda';

/** A larger day number overflows one seventh of the screen width. */
const MAX_FONT_SCALE = 1.3;

type Props = {selectedDate: string; today: string; onSelect(date: string): void};

/** Seven days that include `selectedDate`. Every strip starts on the weekday of `today`. */
export function WeekStrip({selectedDate, today, onSelect}: Props) {
  const styles = useStyles();
  const {locale} = useRegionalSettings();
  const dayOffset = (Date.parse(selectedDate) - Date.parse(today)) / millisecondsInDay;
  const firstDate = addDaysToDate(today, Math.floor(dayOffset / daysInWeek) * daysInWeek);

  return (
    <View role="radiogroup" aria-label={t('agenda.days')} style={styles.strip}>
      {Array.from({length: daysInWeek}, (_, index) => {
        const date = addDaysToDate(firstDate, index);
        const isSelected = date === selectedDate;
        return (
          <SpringPressable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatLongDate(date, locale)}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selectedDay]}>
            <Text
              variant="tabLabel"
              color={isSelected ? 'background' : 'textSecondary'}
              numberOfLines={1}>
              {formatDate(date, locale, {weekday: 'short'})}
            </Text>
            <Text
              variant="heading"
              color={isSelected ? 'background' : 'foreground'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              numberOfLines={1}>
              {formatDate(date, locale, {day: 'numeric'})}
            </Text>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {flexDirection: 'row', paddingTop: spacing.sm, paddingBottom: spacing.gutter},
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: sizes.radius,
  },
  selectedDay: {backgroundColor: colors.foreground},
}));
