import {selectTemplates} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {TextField} from '../../../shared/ui';

const selectFirstKeyword = (state: RootState) =>
  selectTemplates(state).find(({keyword}) => keyword)?.keyword;

/** Uncontrolled, so that no render resets the selection that the keyboard puts on a placeholder. */
export function PracticeField() {
  const keyword = useAppSelector(selectFirstKeyword);
  return (
    <TextField
      label={t('keyboard.practice.label')}
      hint={t('keyboard.practice.hint')}
      placeholder={
        keyword
          ? t('keyboard.practice.keywordPlaceholder', {keyword})
          : t('keyboard.practice.placeholder')
      }
      multiline
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
