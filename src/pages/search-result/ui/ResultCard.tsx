import type {ReactNode} from 'react';
import {isKnownDate} from '../../../entities/desktop';
import {formatDate, formatTime, toLocalDate, useRegionalSettings} from '../../../shared/lib';
import type {RegionalSettings} from '../../../shared/services';
import {Card, CardDivider, Stack, Text} from '../../../shared/ui';

type Props = {
  title: string;
  /** Epoch milliseconds. */
  date?: number;
  /** Empty lines are omitted. */
  metadataLines?: string[];
  children: ReactNode;
};

function formatFullDate(instant: number, settings: RegionalSettings): string {
  const date = formatDate(toLocalDate(instant, settings.timeZone), settings.locale, {
    dateStyle: 'long',
  });
  return `${date} · ${formatTime(instant, settings)}`;
}

export function ResultCard({title, date, metadataLines = [], children}: Props) {
  const regionalSettings = useRegionalSettings();
  const dateLine = isKnownDate(date) ? formatFullDate(date, regionalSettings) : '';
  return (
    <Card>
      <Stack gap="xs">
        <Text selectable role="heading" variant="heading">
          {title}
        </Text>
        {[...metadataLines, dateLine].filter(Boolean).map((line, index) => (
          <Text key={index} selectable variant="metadata" color="textSecondary">
            {line}
          </Text>
        ))}
      </Stack>
      <CardDivider />
      <Stack>{children}</Stack>
    </Card>
  );
}
