import {MAX_TITLE_LENGTH, truncateText, type Template} from '@keychime/protocol';
import {addTemplates, setFavorite} from '../../../entities/template';
import {sendTemplateNearby} from '../../../features/send-nearby';
import {t} from '../../../shared/i18n';
import {useAppDispatch} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {Menu, useErrorReporting, useSnackbar} from '../../../shared/ui';
import {useFavoriteMoves} from '../model/useFavoriteMoves';

type Props = {template: Template; onDelete(): void; onDismiss(): void};

function createCopyTitle(title: string): string {
  const suffixLength = t('templates.copyTitle', {title: ''}).length;
  return t('templates.copyTitle', {title: truncateText(title, MAX_TITLE_LENGTH - suffixLength)});
}

export function TemplateMenu({template, onDelete, onDismiss}: Props) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const runOperation = useErrorReporting();
  const showMessage = useSnackbar();
  const favoriteMoves = useFavoriteMoves(template.id);

  async function duplicateTemplate() {
    await dispatch(addTemplates([{...template, title: createCopyTitle(template.title)}]));
    showMessage({text: t('templates.duplicated')});
  }

  return (
    <Menu
      title={template.title}
      items={[
        {
          icon: 'pencil',
          label: t('templates.menu.edit'),
          onPress: () => navigation.navigate('TemplateEditor', {templateId: template.id}),
        },
        {
          icon: 'star',
          label: t(
            template.isFavorite ? 'templates.menu.removeFavorite' : 'templates.menu.addFavorite',
          ),
          onPress: () =>
            runOperation(() => dispatch(setFavorite(template.id, !template.isFavorite))),
        },
        ...favoriteMoves,
        {
          icon: 'copy',
          label: t('templates.menu.duplicate'),
          onPress: () => runOperation(duplicateTemplate),
        },
        {
          icon: 'send',
          label: t('templates.menu.sendNearby'),
          onPress: () =>
            runOperation(() => dispatch(sendTemplateNearby(template)), t('fill.shareFailed')),
        },
        {icon: 'trash', label: t('common.delete'), isDestructive: true, onPress: onDelete},
      ]}
      onDismiss={onDismiss}
    />
  );
}
