import type {TemplateDraft} from '@keychime/protocol';
import {memo} from 'react';
import {View} from 'react-native';
import {selectActionNames} from '../../../entities/desktop';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {Chip, ChipGroup, Notice, SwitchRow, TextField} from '../../../shared/ui';
import type {TemplateForm} from '../model/useTemplateForm';

/** Offers the actions of the paired desktops. Without a desktop the name is typed. */
function ActionField({value, onChange}: {value: string; onChange(actionName: string): void}) {
  const actionNames = useAppSelector(selectActionNames);
  if (actionNames.length === 0) {
    return (
      <>
        <TextField label={t('editor.desktopAction')} value={value} onChangeText={onChange} />
        <Notice text={t('desktop.action.unpairedHint')} />
      </>
    );
  }
  const isUnknown = value !== '' && !actionNames.includes(value);
  return (
    <>
      <View role="radiogroup" aria-label={t('editor.desktopAction')}>
        <ChipGroup>
          {(isUnknown ? [...actionNames, value] : actionNames).map(name => (
            <Chip
              key={name}
              role="radio"
              label={name}
              isSelected={name === value}
              onPress={() => onChange(name)}
            />
          ))}
        </ChipGroup>
      </View>
      {isUnknown && <Notice icon="warning-box" text={t('desktop.action.unknownInEditor')} />}
    </>
  );
}

type Props = Pick<TemplateDraft, 'isAction' | 'desktopAction'> & Pick<TemplateForm, 'updateDraft'>;

export const ActionSection = memo(function ActionSection({
  isAction,
  desktopAction = '',
  updateDraft,
}: Props) {
  return (
    <>
      <SwitchRow
        icon="zap"
        title={t('editor.runOnDesktop')}
        isOn={isAction}
        onChange={isOn => updateDraft({isAction: isOn})}
      />
      {isAction && (
        <ActionField
          value={desktopAction}
          onChange={actionName => updateDraft({desktopAction: actionName})}
        />
      )}
    </>
  );
});
