import type {SearchResultDetail} from '@keychime/protocol';
import {useCallback, useEffect, useState} from 'react';
import {callDesktop} from '../../../entities/desktop';
import {useAppDispatch} from '../../../shared/lib';

/** Has neither `detail` nor `error` while loading. */
export function useSearchResult(desktopId: string, resultId: string) {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<{detail?: SearchResultDetail; error?: Error}>({});

  const loadResult = useCallback(() => {
    setState({});
    dispatch(callDesktop(desktopId, 'getSearchResult', {resultId})).then(
      detail => setState({detail}),
      error => setState({error}),
    );
  }, [desktopId, dispatch, resultId]);
  useEffect(loadResult, [loadResult]);

  return {...state, loadResult};
}

export type DetailOf<Kind> = Extract<SearchResultDetail, {kind: Kind}>;
