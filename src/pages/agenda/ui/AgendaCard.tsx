import {View} from 'react-native';
import {EventLine} from '../../../entities/calendar';
import {t} from '../../../shared/i18n';
import {Card, CardDivider, Stack, Text} from '../../../shared/ui';
import type {AgendaRow} from '../model/buildAgenda';

export function AgendaCard({heading, rows}: {heading: string; rows: AgendaRow[]}) {
  return (
    <Card>
      <Text role="heading" variant="heading">
        {heading}
      </Text>
      <Text variant="metadata" color="textSecondary">
        {t('agenda.eventCount', {count: rows.length})}
      </Text>
      <CardDivider />
      <Stack role="list">
        {rows.map(({id, time, title, detail, isConfirmed}) => (
          <View key={id} accessible role="listitem">
            <EventLine time={time} title={title} isDimmed={!isConfirmed}>
              <Text variant="metadata" color="textSecondary" numberOfLines={3}>
                {detail}
              </Text>
            </EventLine>
          </View>
        ))}
      </Stack>
    </Card>
  );
}
