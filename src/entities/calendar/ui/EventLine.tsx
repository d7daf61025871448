import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useRegionalSettings} from '../../../shared/lib';
import {SplitRow, Text} from '../../../shared/ui';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;
const NO_BREAK_SPACE = '\u00a0';

type Props = {
  /** Absent for an all-day event. */
  time?: string;
  title: string;
  isDimmed?: boolean;
  /** Shown at the end of the title line. */
  trailing?: ReactNode;
  /** Further lines below the title. */
  children?: ReactNode;
};

/** An event in a list: `[14:00] Title`. */
export function EventLine({time, title, isDimmed = false, trailing, children}: Props) {
  const {is24HourClock} = useRegionalSettings();
  const isSideBySide = useWindowDimensions().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;
  // The font is monospaced, so equal lengths align the titles.
  const timeLength = (is24HourClock ? '[00:00]' : '[00:00 AM]').length;

  return (
    <View style={[styles.line, isSideBySide && styles.sideBySide]}>
      <Text variant="metadata" color="textSecondary" style={styles.time}>
        {`[${time ?? t('alarms.allDayShort')}]`.padEnd(timeLength, NO_BREAK_SPACE)}
      </Text>
      <View style={[styles.content, isSideBySide && styles.flexible]}>
        <SplitRow>
          <Text
            variant="rowTitle"
            color={isDimmed ? 'textSecondary' : 'foreground'}
            numberOfLines={3}
            style={styles.title}>
            {title}
          </Text>
          {trailing}
        </SplitRow>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {width: '100%'},
  sideBySide: {flexDirection: 'row', gap: spacing.md},
  time: {paddingTop: 1},
  content: {gap: spacing.xs},
  flexible: {flex: 1},
  title: {maxWidth: '100%'},
});
