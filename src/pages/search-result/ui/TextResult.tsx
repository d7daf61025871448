import {t} from '../../../shared/i18n';
import {Notice, Text} from '../../../shared/ui';
import type {DetailOf} from '../model/useSearchResult';
import {ResultCard} from './ResultCard';

type TextDetail = DetailOf<'mail' | 'message' | 'note'>;

function getMetadataLines(detail: TextDetail): string[] {
  switch (detail.kind) {
    case 'mail': {
      const recipients = detail.to.join(', ');
      return [
        detail.from && t('desktop.result.from', {names: detail.from}),
        recipients && t('desktop.result.to', {names: recipients}),
      ];
    }
    case 'message':
      return [detail.sender && t('desktop.result.from', {names: detail.sender})];
    case 'note':
      return [];
  }
}

export function TextResult({detail}: {detail: TextDetail}) {
  // iOS draws nothing for a very tall text view, so each paragraph gets its own.
  const paragraphs = detail.text
    .trim()
    .split(/(?:\r?\n){2,}/)
    .filter(Boolean);
  return (
    <ResultCard title={detail.title} date={detail.date} metadataLines={getMetadataLines(detail)}>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
      {paragraphs.length === 0 && <Notice text={t('desktop.result.noText')} />}
      {detail.isTruncated && <Notice text={t('desktop.result.truncated')} />}
      {detail.kind === 'mail' &&
        detail.attachmentNames.map((name, index) => (
          <Notice key={index} icon="attachment" text={name} />
        ))}
    </ResultCard>
  );
}
