import {getTokenKeys, type Template} from '@keychime/protocol';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {
  useAppNavigation,
  useConfirmedExit,
  type RootStackParamList,
} from '../../../shared/navigation';
import {useServices} from '../../../shared/services';
import {Button, ButtonRow, Sheet, Stack, Text, UnsavedChangesGuard} from '../../../shared/ui';
import {getRunnableAction} from '../model/getRunnableAction';
import {useFillForm} from '../model/useFillForm';
import {useFillOutput} from '../model/useFillOutput';
import {BlankFieldList} from './BlankFieldList';
import {MessagePreview} from './MessagePreview';
import {RunOnDesktopButton} from './RunOnDesktopButton';

const MAX_COMPACT_BODY_LENGTH = 200;

type Props = {template: Template; params: RootStackParamList['FillSheet']};

function isCompact({body, blanks, isAction}: Template, fontScale: number): boolean {
  const hasAtMostOneLine =
    blanks.length <= (isAction ? 0 : 1) && blanks.every(blank => blank.type === 'text');
  return hasAtMostOneLine && body.length <= MAX_COMPACT_BODY_LENGTH && fontScale <= 1;
}

export function FillSheet({template, params}: Props) {
  const navigation = useAppNavigation();
  const {appLifecycle} = useServices();
  const {fontScale} = useWindowDimensions();
  const {isExiting, exitScreen} = useConfirmedExit();
  const form = useFillForm(template, params.content, params.values);
  const output = useFillOutput(template, form);
  const blanks = getTokenKeys(template.body).flatMap(
    key => template.blanks.find(blank => blank.key === key) ?? [],
  );
  const filledCount = blanks.filter(form.getValue).length;
  const actionName = getRunnableAction(template, params.origin);

  async function finishWithPasteReady() {
    if (await output.makePasteReady()) {
      exitScreen();
      if (params.origin === 'otherApp') {
        appLifecycle.returnToCallingApp();
      }
    }
  }

  return (
    <Sheet
      title={template.title}
      accessory={
        blanks.length > 1 && (
          <Text variant="metadata" color="textSecondary">
            {t('fill.progress', {filledCount, totalCount: blanks.length})}
          </Text>
        )
      }
      height={isCompact(template, fontScale) ? '56%' : '88%'}
      requiresConfirmation={form.hasUnusedInput}
      onClose={navigation.goBack}>
      <MessagePreview
        template={template}
        form={form}
        style={[styles.preview, blanks.length > 0 && styles.previewAboveFields]}
      />
      <BlankFieldList blanks={blanks} form={form} />
      <Stack gap="sm" style={styles.footer}>
        {output.hasPhoto && (
          <Button
            variant="secondary"
            icon="share"
            label={t('fill.share')}
            onPress={output.shareMessage}
          />
        )}
        {actionName ? (
          <RunOnDesktopButton
            actionName={actionName}
            text={output.text}
            validateForm={output.validateForm}
            onSuccess={form.markInputUsed}
          />
        ) : null}
        <ButtonRow>
          <Button
            variant="secondary"
            icon="copy"
            label={t('fill.copy')}
            onPress={output.copyMessage}
          />
          <Button icon="check" label={t('fill.pasteReady')} onPress={finishWithPasteReady} />
        </ButtonRow>
      </Stack>
      <UnsavedChangesGuard hasChanges={form.hasUnusedInput && !isExiting} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {flexShrink: 1, marginLeft: spacing.gutter, marginRight: spacing.xl},
  previewAboveFields: {maxHeight: '32%'},
  footer: {paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.lg},
});
