import type {Template} from '@keychime/protocol';
import {useDeferredValue, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'react-redux';
import {selectTemplateSearch} from '../../../entities/template';
import {DeleteTemplateDialog} from '../../../features/delete-template';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {SearchField} from '../../../shared/ui';
import {SearchResults} from './SearchResults';
import {TemplateList} from './TemplateList';
import {TemplateMenu} from './TemplateMenu';

export function TemplateBrowser() {
  const store = useStore<RootState>();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const [menuTemplate, setMenuTemplate] = useState<Template>();
  const [templateToDelete, setTemplateToDelete] = useState<Template>();
  // Runs while the keyboard opens, so that the first keystroke finds the index memoized.
  const buildSearchIndex = () => selectTemplateSearch(store.getState());

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('templates.search')}
          value={query}
          onChangeText={setQuery}
          onFocus={buildSearchIndex}
        />
      </View>
      {deferredQuery ? (
        <SearchResults query={deferredQuery} onOpenMenu={setMenuTemplate} />
      ) : (
        <TemplateList onOpenMenu={setMenuTemplate} />
      )}
      {menuTemplate && (
        <TemplateMenu
          template={menuTemplate}
          onDelete={() => setTemplateToDelete(menuTemplate)}
          onDismiss={() => setMenuTemplate(undefined)}
        />
      )}
      {templateToDelete && (
        <DeleteTemplateDialog
          template={templateToDelete}
          onDismiss={() => setTemplateToDelete(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs},
});
