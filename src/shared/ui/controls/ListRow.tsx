import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../config';
import {Icon, type IconName} from '../icon/Icon';
import {Text} from '../Text';
import {RowPressable} from './RowPressable';
import {SwitchIndicator} from './SwitchIndicator';

type ContentProps = {
  title: string;
  description?: string;
  /** Shown at the end of the title line. */
  value?: string;
  icon?: IconName;
  /** Replaces `icon`, for example with an `IconCircle`. */
  leading?: ReactNode;
};

function RowContent({title, description, value, icon, leading}: ContentProps) {
  return (
    <>
      {leading ?? (icon && <Icon name={icon} />)}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" style={styles.wrappingText}>
            {title}
          </Text>
          {value ? (
            <Text variant="metadata" color="textSecondary" style={styles.wrappingText}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="metadata" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

/** With `onPress` the row is a button and ends with a chevron, unless `trailing` replaces that. */
export function ListRow({
  onPress,
  trailing,
  ...content
}: ContentProps & {onPress?(): void; trailing?: ReactNode}) {
  if (!onPress) {
    return (
      <View style={styles.staticRow}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <RowPressable onPress={() => onPress()}>
      <RowContent {...content} />
      {trailing ?? <Icon name="chevron-right" color="textSecondary" />}
    </RowPressable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...content
}: ContentProps & {isOn: boolean; onChange(isOn: boolean): void}) {
  return (
    <RowPressable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <RowContent {...content} />
      <SwitchIndicator isOn={isOn} />
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  staticRow: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrappingText: {maxWidth: '100%'},
});
