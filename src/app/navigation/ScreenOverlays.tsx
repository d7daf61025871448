import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {OverlayHost, SnackbarOutlet} from '../../shared/ui';

export function ScreenOverlays({children}: {children: ReactNode}) {
  const isFocused = useIsFocused();
  return (
    <>
      <OverlayHost>{children}</OverlayHost>
      {isFocused && <SnackbarOutlet />}
    </>
  );
}
