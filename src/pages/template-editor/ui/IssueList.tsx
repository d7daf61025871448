import {formatToken, type TemplateIssue} from '@keychime/protocol';
import {View} from 'react-native';
import {t} from '../../../shared/i18n';
import {Chip, ChipGroup, Notice} from '../../../shared/ui';
import {getIssueFixes} from '../model/getIssueFixes';
import type {TemplateForm} from '../model/useTemplateForm';

type FieldName = 'title' | 'keyword' | 'body' | 'blanks' | 'action';

const FIELDS_BY_ISSUE: Record<TemplateIssue['code'], FieldName> = {
  titleMissing: 'title',
  titleTooLong: 'title',
  keywordInvalid: 'keyword',
  keywordInUse: 'keyword',
  bodyMissing: 'body',
  bodyTooLong: 'body',
  tokenUnmatched: 'body',
  blankUnused: 'blanks',
  blankDuplicated: 'blanks',
  optionsMissing: 'blanks',
  actionMissing: 'action',
};

export function getFieldIssues({visibleIssues}: TemplateForm, field: FieldName): TemplateIssue[] {
  return visibleIssues.filter(({code}) => FIELDS_BY_ISSUE[code] === field);
}

/** Shows each validation error of `field` with its fixes. */
export function IssueList({form, field}: {form: TemplateForm; field: FieldName}) {
  return getFieldIssues(form, field).map((issue, issueIndex) => (
    <View key={issueIndex}>
      <Notice
        isError
        text={t(`editor.issues.${issue.code}`, {
          token: 'key' in issue ? formatToken(issue.key) : '',
        })}
      />
      <ChipGroup>
        {getIssueFixes(issue, form.draft, form.usedKeywords).map(
          ({label, fixedDraft}, fixIndex) => (
            <Chip
              key={label}
              isPrimary={fixIndex === 0}
              label={label}
              onPress={() => form.setDraft(fixedDraft)}
            />
          ),
        )}
      </ChipGroup>
    </View>
  ));
}
