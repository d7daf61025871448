import type {SearchKind, SearchPage, SearchQuery, SearchResult} from '@keychime/protocol';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {callDesktop, isConnected, selectConnection} from '../../../entities/desktop';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';

/** At home every keystroke is sent; the relay has a rate limit. */
const RELAY_DEBOUNCE_MS = 250;

/** The results of the previous query stay visible during `loading`. */
type SearchState = SearchPage & {
  phase: 'idle' | 'loading' | 'loadingMore' | 'loaded' | 'failed';
  error?: unknown;
};

const IDLE_STATE: SearchState = {phase: 'idle', results: [], nextCursor: null};

/** An item that changed between two pages can be on both. */
function appendResults(results: SearchResult[], nextResults: SearchResult[]): SearchResult[] {
  return [...new Map([...results, ...nextResults].map(result => [result.id, result])).values()];
}

/** Searches whenever the query, the kind or the connection changes. */
export function useDesktopSearch(desktopId: string, query: string, kind?: SearchKind) {
  const dispatch = useAppDispatch();
  const {status, indexing} = useAppSelector(state => selectConnection(state, desktopId));
  const isIndexing = indexing !== null;
  const [state, setState] = useState(IDLE_STATE);
  const currentRequestRef = useRef<SearchQuery | null>(null);

  async function requestPage(previousPage: SearchPage) {
    const request = {query, kind, cursor: previousPage.nextCursor ?? undefined};
    currentRequestRef.current = request;
    const nextState = await dispatch(callDesktop(desktopId, 'searchDesktop', request)).then(
      ({results, nextCursor}): SearchState => ({
        phase: 'loaded',
        results: appendResults(previousPage.results, results),
        nextCursor,
      }),
      (error): SearchState => ({...previousPage, phase: 'failed', error}),
    );
    // A late reply must not replace that of a newer request.
    if (currentRequestRef.current === request) {
      setState(nextState);
    }
  }

  const requestFirstPage = useEffectEvent(() => requestPage(IDLE_STATE));

  useEffect(() => {
    if (!query || !isConnected(status)) {
      setState(IDLE_STATE);
      return;
    }
    setState(current => ({...current, phase: 'loading'}));
    const timer = setTimeout(() => requestFirstPage(), status === 'relay' ? RELAY_DEBOUNCE_MS : 0);
    return () => {
      clearTimeout(timer);
      currentRequestRef.current = null;
    };
  }, [desktopId, isIndexing, kind, query, status]);

  function continueSearch() {
    setState({...state, phase: state.nextCursor ? 'loadingMore' : 'loading'});
    requestPage(state);
  }

  return {
    ...state,
    retrySearch: continueSearch,
    loadNextPage() {
      if (state.phase === 'loaded' && state.nextCursor) {
        continueSearch();
      }
    },
  };
}

export type DesktopSearch = ReturnType<typeof useDesktopSearch>;
