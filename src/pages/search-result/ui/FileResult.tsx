import type {PairedDesktop} from '../../../entities/desktop';
import {t} from '../../../shared/i18n';
import {BlockProgress, Button, Notice} from '../../../shared/ui';
import {formatByteCount} from '../model/formatByteCount';
import {useFileViewer} from '../model/useFileViewer';
import type {DetailOf} from '../model/useSearchResult';
import {ResultCard} from './ResultCard';

export function FileResult({desktop, file}: {desktop: PairedDesktop; file: DetailOf<'file'>}) {
  const {isDownloading, receivedByteCount, failureText, openFile, cancelDownload} = useFileViewer(
    desktop,
    file,
  );
  const total = formatByteCount(file.size);

  return (
    <ResultCard title={file.title} date={file.date} metadataLines={[file.directory, total]}>
      {failureText && <Notice isError text={failureText} />}
      {isDownloading ? (
        <>
          <BlockProgress
            label={t('desktop.result.downloading')}
            progress={receivedByteCount / Math.max(file.size, 1)}
          />
          <Notice
            icon="download"
            text={t('desktop.result.downloadProgress', {
              received: formatByteCount(receivedByteCount),
              total,
            })}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={cancelDownload} />
        </>
      ) : (
        <Button icon="external-link" label={t('desktop.result.openFile')} onPress={openFile} />
      )}
    </ResultCard>
  );
}
