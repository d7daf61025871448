import type {ReactNode} from 'react';
import {View} from 'react-native';
import {sizes, spacing} from '../../../shared/config';
import {createThemedStyles} from '../../../shared/ui';

/** The panel of the camera. It takes the height that the rest of the screen leaves. */
export function Viewfinder({children}: {children: ReactNode}) {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    overflow: 'hidden',
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceVariant,
  },
}));
