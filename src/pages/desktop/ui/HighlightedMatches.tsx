import type {HighlightRange} from '@keychime/protocol';
import {Fragment} from 'react';
import {Highlight} from '../../../shared/ui';

/** Must be inside `Text`. */
export function HighlightedMatches({text, ranges}: {text: string; ranges: HighlightRange[]}) {
  return (
    <>
      {ranges.map(({start, end}, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end, start)}
          <Highlight isInverse>{text.slice(start, end)}</Highlight>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </>
  );
}
