import {millisecondsInMinute} from 'date-fns/constants';
import {
  describeElapsedTime,
  isConnected,
  useLiveConnection,
  type PairedDesktop,
} from '../../../entities/desktop';
import {t} from '../../../shared/i18n';
import {useNow} from '../../../shared/lib';
import {Card, Illustration, SplitRow, Stack, Tag, Text} from '../../../shared/ui';

export function DesktopCard({desktop: {id, name, version, lastSeen}}: {desktop: PairedDesktop}) {
  const {status} = useLiveConnection(id);
  const elapsed = describeElapsedTime(useNow(millisecondsInMinute) - lastSeen);
  return (
    <Card>
      <Stack gap="sm">
        <SplitRow>
          <Illustration name="computer-old-electronics" size={48} />
          <Tag text={t(`desktop.statuses.${status}`)} isInverse={isConnected(status)} />
        </SplitRow>
        <Text role="heading" variant="headline">
          {name}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {t('desktop.details.summary', {version, elapsed})}
        </Text>
      </Stack>
    </Card>
  );
}
