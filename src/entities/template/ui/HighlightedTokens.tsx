import {parseTemplateBody} from '@keychime/protocol';
import {Highlight} from '../../../shared/ui';

/** Shows `body` inside a `Text`, with each token as its highlighted key. */
export function HighlightedTokens({body}: {body: string}) {
  return parseTemplateBody(body).map((segment, index) =>
    segment.kind === 'text' ? segment.text : <Highlight key={index}>{segment.key}</Highlight>,
  );
}
