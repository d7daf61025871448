import {StyleSheet, View} from 'react-native';
import {RowPressable} from '../controls/RowPressable';
import {Icon, type IconName} from '../icon/Icon';
import {Text} from '../Text';
import {Dialog} from './Dialog';

export type MenuItem = {
  label: string;
  icon?: IconName;
  /** Makes the item a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress(): void;
};

type Props = {title: string; items: MenuItem[]; onDismiss(): void};

/** A dialog of actions or choices. It calls `onDismiss` before the chosen item's `onPress`. */
export function Menu({title, items, onDismiss}: Props) {
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <View>
        {items.map(({label, icon, isSelected, isDestructive, onPress}, index) => {
          const color = isDestructive ? 'error' : 'foreground';
          return (
            <RowPressable
              key={index}
              role={isSelected === undefined ? 'button' : 'radio'}
              aria-checked={isSelected}
              onPress={() => {
                onDismiss();
                onPress();
              }}>
              {icon && <Icon name={icon} color={color} />}
              <Text variant="rowTitle" color={color} style={styles.label}>
                {label}
              </Text>
              {isSelected && <Icon name="check" />}
            </RowPressable>
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({label: {flex: 1}});
