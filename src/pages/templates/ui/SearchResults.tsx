import type {Template} from '@keychime/protocol';
import {memo, useMemo} from 'react';
import {FlatList} from 'react-native';
import {selectTemplateSearch} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {EmptyState, SectionLabel, useAnnouncement} from '../../../shared/ui';
import {TEMPLATE_LIST_PROPS} from './listProps';
import {TemplateRow} from './TemplateRow';

type Props = {query: string; onOpenMenu(template: Template): void};

export const SearchResults = memo(function SearchResults({query, onOpenMenu}: Props) {
  const searchTemplates = useAppSelector(selectTemplateSearch);
  const matches = useMemo(() => searchTemplates(query), [query, searchTemplates]);
  const summary = t('templates.matchCount', {count: matches.length});
  useAnnouncement(summary);

  return (
    <FlatList
      {...TEMPLATE_LIST_PROPS}
      // A keystroke replaces most rows, so only one screen of them is rendered in advance.
      windowSize={3}
      data={matches}
      renderItem={({item}) => <TemplateRow template={item} onOpenMenu={onOpenMenu} />}
      ListHeaderComponent={matches.length > 0 ? <SectionLabel>{summary}</SectionLabel> : undefined}
      ListEmptyComponent={
        <EmptyState
          illustration="interface-essential-search-binocular"
          title={t('templates.noMatches.title')}
          message={t('templates.noMatches.message')}
        />
      }
    />
  );
});
