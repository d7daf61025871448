import {MAX_DOWNLOAD_BYTES} from '@keychime/protocol';
import type {PairedDesktop} from '../../../entities/desktop';
import {t} from '../../../shared/i18n';
import {BlockProgress, Button, Notice} from '../../../shared/ui';
import {formatByteCount} from '../model/formatByteCount';
import {useFileViewer} from '../model/useFileViewer';
import type {DetailOf} from '../model/useSearchResult';
import {ResultCard} from './ResultCard';

type Props = {desktop: PairedDesktop; file: DetailOf<'file'>};

function FileDownload({desktop, file}: Props) {
  const {isDownloading, receivedByteCount, failureText, openFile, cancelDownload} = useFileViewer(
    desktop,
    file,
  );

  return (
    <>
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
              total: formatByteCount(file.size),
            })}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={cancelDownload} />
        </>
      ) : (
        <Button icon="external-link" label={t('desktop.result.openFile')} onPress={openFile} />
      )}
    </>
  );
}

export function FileResult({desktop, file}: Props) {
  const metadataLines = [file.directory, formatByteCount(file.size)];
  return (
    <ResultCard title={file.title} date={file.date} metadataLines={metadataLines}>
      {file.size > MAX_DOWNLOAD_BYTES ? (
        <Notice isError text={t('desktop.errors.fileTooLarge', {name: desktop.name})} />
      ) : (
        <FileDownload desktop={desktop} file={file} />
      )}
    </ResultCard>
  );
}
