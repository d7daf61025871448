import {MAX_SEARCH_QUERY_LENGTH, type SearchKind} from '@keychime/protocol';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {PairedDesktop} from '../../../entities/desktop';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {SearchField, Stack} from '../../../shared/ui';
import {useDesktopSearch} from '../model/useDesktopSearch';
import {KindFilter} from './KindFilter';
import {ResultList} from './ResultList';
import {SearchPlaceholder} from './SearchPlaceholder';
import {StatusLine} from './StatusLine';

type ResultsProps = {desktop: PairedDesktop; query: string; kind?: SearchKind; onClearKind(): void};

function SearchResults(props: ResultsProps) {
  const search = useDesktopSearch(props.desktop.id, props.query, props.kind);
  return (
    <ResultList
      desktop={props.desktop}
      search={search}
      placeholder={<SearchPlaceholder {...props} phase={search.phase} />}
    />
  );
}

export function SearchPane({desktop}: {desktop: PairedDesktop}) {
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<SearchKind>();
  return (
    <>
      <Stack gap="sm" style={styles.controls}>
        <StatusLine desktop={desktop} />
        <SearchField
          label={t('desktop.search.label')}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_SEARCH_QUERY_LENGTH}
        />
      </Stack>
      <KindFilter selectedKind={kind} onChange={setKind} />
      {/* A result id is valid on one desktop only, so a switch discards the rows. */}
      <SearchResults
        key={desktop.id}
        desktop={desktop}
        query={query.trim()}
        kind={kind}
        onClearKind={() => setKind(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({controls: {paddingHorizontal: spacing.gutter}});
