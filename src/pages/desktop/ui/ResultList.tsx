import type {SearchResult} from '@keychime/protocol';
import {useBottomTabBarHeight} from '@react-navigation/bottom-tabs';
import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import type {PairedDesktop} from '../../../entities/desktop';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useNow, useRegionalSettings} from '../../../shared/lib';
import {Spinner, useAnnouncement} from '../../../shared/ui';
import {formatResultDate} from '../model/formatResultDate';
import type {DesktopSearch} from '../model/useDesktopSearch';
import {ResultRow} from './ResultRow';
import {SearchBanners} from './SearchBanners';
import {SearchFailureBanner} from './SearchFailureBanner';

type Props = {desktop: PairedDesktop; search: DesktopSearch; placeholder: ReactElement};

export function ResultList({desktop, search, placeholder}: Props) {
  const {phase, results, nextCursor} = search;
  const now = useNow(millisecondsInMinute);
  const regionalSettings = useRegionalSettings();
  // The keyboard covers the list without resizing it, and would hide a centred placeholder.
  const keyboardHeight = useKeyboardState(state => state.height);
  const keyboardOverlap = Math.max(keyboardHeight - useBottomTabBarHeight(), 0);
  const listRef = useRef<FlatList<SearchResult>>(null);
  // Until the user expands or collapses a row, the first one is expanded.
  const [expandedId = results[0]?.id, setExpandedId] = useState<string | null>();

  const countKey = nextCursor ? 'desktop.search.partialResultCount' : 'desktop.search.resultCount';
  useAnnouncement(phase === 'loaded' ? t(countKey, {count: results.length}) : undefined);

  useEffect(() => {
    if (phase === 'loading') {
      setExpandedId(undefined);
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [phase]);

  const failureBanner = phase === 'failed' && (
    <SearchFailureBanner desktopName={desktop.name} search={search} />
  );

  return (
    <FlatList
      ref={listRef}
      tabIndex={0}
      data={results}
      renderItem={({item}) => (
        <ResultRow
          desktop={desktop}
          result={item}
          dateText={formatResultDate(item.date, now, regionalSettings)}
          isExpanded={item.id === expandedId}
          onExpand={setExpandedId}
        />
      )}
      ListHeaderComponent={
        <>
          <SearchBanners desktop={desktop} />
          {results.length === 0 && failureBanner}
        </>
      }
      ListEmptyComponent={placeholder}
      ListFooterComponent={
        <>
          {results.length > 0 && failureBanner}
          {phase === 'loadingMore' && <Spinner />}
        </>
      }
      onEndReached={search.loadNextPage}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, {paddingBottom: keyboardOverlap + spacing.lg}]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.gutter},
});
