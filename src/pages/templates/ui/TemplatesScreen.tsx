import {useState} from 'react';
import {selectTemplates} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {Button, EmptyState, FloatingButton, IconButton, Menu, Screen} from '../../../shared/ui';
import {DamagedDataBanner} from './DamagedDataBanner';
import {TemplateBrowser} from './TemplateBrowser';

export function TemplatesScreen() {
  const navigation = useAppNavigation();
  const isEmpty = useAppSelector(state => selectTemplates(state).length === 0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openEditor = () => navigation.navigate('TemplateEditor');
  const openStarters = () => navigation.navigate('StarterTemplates');
  const openImportExport = () => navigation.navigate('ImportExport');

  return (
    <Screen
      title={t('templates.title')}
      isScrollable={isEmpty}
      actions={
        <IconButton
          icon="more-vertical"
          label={t('templates.more')}
          onPress={() => setIsMenuOpen(true)}
        />
      }>
      {isEmpty ? (
        <>
          <DamagedDataBanner />
          <EmptyState
            illustration="content-files-typing-machine"
            title={t('templates.empty.title')}
            message={t('templates.empty.message')}>
            <Button icon="plus" label={t('templates.empty.create')} onPress={openEditor} />
            <Button
              variant="secondary"
              label={t('templates.empty.starters')}
              onPress={openStarters}
            />
            <Button variant="text" label={t('templates.empty.import')} onPress={openImportExport} />
          </EmptyState>
        </>
      ) : (
        <>
          <TemplateBrowser />
          <FloatingButton icon="plus" label={t('templates.create')} onPress={openEditor} />
        </>
      )}
      {isMenuOpen && (
        <Menu
          title={t('templates.more')}
          items={[
            {icon: 'sparkles', label: t('templates.empty.starters'), onPress: openStarters},
            {icon: 'download', label: t('templates.menu.importExport'), onPress: openImportExport},
            {
              icon: 'trash',
              label: t('templates.deleted.title'),
              onPress: () => navigation.navigate('RecentlyDeleted'),
            },
          ]}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
