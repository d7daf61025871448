import {formatToken, parseTemplateBody, type TemplateDraft} from '@keychime/protocol';
import {useState} from 'react';
import {getBlankIcon} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {useServices, type HighlightedTextInputProps} from '../../../shared/services';
import {
  Chip,
  ChipGroup,
  createThemedStyles,
  Field,
  Menu,
  useFramedInputProps,
} from '../../../shared/ui';
import type {TemplateForm} from '../model/useTemplateForm';
import {getFieldIssues, IssueList} from './IssueList';

type Props = {form: TemplateForm; onCreateBlank(): void};

function useBodySpans({body, blanks}: TemplateDraft) {
  const styles = useStyles();
  const spans: HighlightedTextInputProps['spans'] = [];
  let offset = 0;
  for (const {key, start, end} of parseTemplateBody(body).filter(
    segment => segment.kind === 'token',
  )) {
    const style = blanks.some(blank => blank.key === key) ? styles.token : styles.unmatchedToken;
    spans.push({text: body.slice(offset, start)}, {text: body.slice(start, end), style});
    offset = end;
  }
  return [...spans, {text: body.slice(offset)}];
}

export function BodyField({form, onCreateBlank}: Props) {
  const {HighlightedTextInput} = useServices().views;
  const {draft} = form;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const spans = useBodySpans(draft);
  const inputProps = useFramedInputProps(
    {multiline: true},
    getFieldIssues(form, 'body').length > 0,
  );

  return (
    <Field label={t('editor.body')}>
      <HighlightedTextInput
        {...inputProps}
        aria-label={t('editor.body')}
        placeholder={t('editor.bodyPlaceholder', {token: formatToken(t('editor.exampleKey'))})}
        scrollEnabled={false}
        spans={spans}
        onChangeText={body => form.updateDraft({body})}
        onSelectionChange={({nativeEvent}) => form.setBodySelection(nativeEvent.selection)}
      />
      <IssueList form={form} field="body" />
      <ChipGroup>
        <Chip
          icon="plus"
          label={t('editor.insertBlank')}
          onPress={draft.blanks.length > 0 ? () => setIsMenuOpen(true) : onCreateBlank}
        />
      </ChipGroup>
      {isMenuOpen && (
        <Menu
          title={t('editor.insertBlank')}
          items={[
            {icon: 'plus', label: t('editor.newBlank'), onPress: onCreateBlank},
            ...draft.blanks.map(blank => ({
              icon: getBlankIcon(blank),
              label: blank.key,
              onPress: () => form.insertTokenAtCursor(blank.key),
            })),
          ]}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  token: {backgroundColor: colors.surfaceVariant},
  unmatchedToken: {color: colors.error, textDecorationLine: 'underline'},
}));
