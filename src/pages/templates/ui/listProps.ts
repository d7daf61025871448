import type {Template} from '@keychime/protocol';
import {spacing} from '../../../shared/config';
import {FLOATING_BUTTON_CLEARANCE} from '../../../shared/ui';

export const TEMPLATE_LIST_PROPS = {
  keyExtractor: ({id}: Template) => id,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  windowSize: 7,
  contentContainerStyle: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
} as const;
