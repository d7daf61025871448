import {useMemo, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {ImportPlan} from '../../../features/import-templates';
import {t} from '../../../shared/i18n';
import {Card, Chip, ChipGroup, Notice, SectionLabel, Stack, Text} from '../../../shared/ui';
import {EntryList} from './EntryList';

const GROUP_NAMES = ['added', 'changed', 'skipped'] as const;

type Props = {fileName: string; plan: ImportPlan; conflictSwitch: ReactNode};

/** The preview of a file with several entries. */
export function PlanOverview({fileName, plan, conflictSwitch}: Props) {
  const groups = useMemo(
    () => ({
      added: plan.items.filter(({notes}) => notes.length === 0),
      changed: plan.items.filter(({notes}) => notes.length > 0),
      skipped: plan.skippedEntries,
    }),
    [plan],
  );
  const [chosenName, setChosenName] = useState<keyof typeof groups>();
  const names = GROUP_NAMES.filter(name => groups[name].length > 0);
  const selectedName = names.find(name => name === chosenName) ?? names[0] ?? 'added';
  const actionCount = plan.items.filter(({entry}) => entry.isAction).length;

  const header = (
    <View>
      <Stack gap="sm">
        <Card>
          <Stack gap="xs">
            <Text role="heading" variant="heading">
              {t('transfer.preview.summary', {count: plan.items.length})}
            </Text>
            <Notice icon="file" text={fileName} />
            <Notice icon="keyboard" text={t('transfer.preview.keywordHint')} />
            {actionCount > 0 && (
              <Notice icon="zap" text={t('transfer.preview.actionCount', {count: actionCount})} />
            )}
          </Stack>
        </Card>
        {conflictSwitch}
        <ChipGroup>
          {names.map(name => (
            <Chip
              key={name}
              role="radio"
              label={t('transfer.preview.groupLabel', {
                group: t(`transfer.preview.groups.${name}`),
                count: groups[name].length,
              })}
              isSelected={name === selectedName}
              onPress={() => setChosenName(name)}
            />
          ))}
        </ChipGroup>
      </Stack>
      <SectionLabel>{t(`transfer.preview.groupHints.${selectedName}`)}</SectionLabel>
    </View>
  );
  return <EntryList entries={groups[selectedName]} header={header} />;
}
