import type {BlankDraft} from '@keychime/protocol';
import {IconCircle, ListRow} from '../../../shared/ui';
import {describeBlank, getBlankIcon} from './blankPresentation';

export function BlankRow({blank, onPress}: {blank: BlankDraft; onPress?(): void}) {
  return (
    <ListRow
      leading={<IconCircle name={getBlankIcon(blank)} />}
      title={blank.key}
      description={describeBlank(blank)}
      onPress={onPress}
    />
  );
}
