import {deviceNameSchema, MAX_DEVICE_NAME_LENGTH} from '@keychime/protocol';
import {useState} from 'react';
import {renameDesktop, type PairedDesktop} from '../../../entities/desktop';
import {t} from '../../../shared/i18n';
import {useAppDispatch} from '../../../shared/lib';
import {ListRow, PromptDialog} from '../../../shared/ui';

export function RenameRow({desktop}: {desktop: PairedDesktop}) {
  const dispatch = useAppDispatch();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ListRow
        icon="pencil"
        title={t('desktop.details.rename')}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <PromptDialog
          title={t('desktop.details.renameTitle')}
          label={t('desktop.details.name')}
          initialValue={desktop.name}
          inputProps={{maxLength: MAX_DEVICE_NAME_LENGTH}}
          validateValue={name =>
            deviceNameSchema.safeParse(name).success ? undefined : t('desktop.invalidName')
          }
          onSubmit={name => dispatch(renameDesktop(desktop.id, name))}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
