import {useEffect, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {selectRingingGroup} from '../../../entities/alarm';
import {useAppSelector} from '../../../shared/lib';
import type {ScreenProps} from '../../../shared/navigation';
import {createThemedStyles} from '../../../shared/ui';
import {AlarmPane} from './AlarmPane';
import {UpcomingPane} from './UpcomingPane';

const MIN_TWO_PANE_WIDTH = 600;

/** AlarmRouter opens and closes this screen. The panes have equal widths, so a hinge divides them. */
export function AlarmRingingScreen({navigation}: ScreenProps<'AlarmRinging'>) {
  const styles = useStyles();
  const group = useAppSelector(selectRingingGroup);
  const {fontScale, ...windowSize} = useWindowDimensions();
  const [{width, height}, setSize] = useState<{width: number; height: number}>(windowSize);

  useEffect(
    () =>
      // Android Back must not hide an alarm that still rings.
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK') {
          event.preventDefault();
        }
      }),
    [navigation],
  );

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.panes} onLayout={event => setSize(event.nativeEvent.layout)}>
        {width >= MIN_TWO_PANE_WIDTH && <UpcomingPane />}
        {group && <AlarmPane key={group.id} group={group} height={height / fontScale} />}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  panes: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
}));
