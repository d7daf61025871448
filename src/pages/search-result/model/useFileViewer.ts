import {useEffect, useEffectEvent, useState} from 'react';
import {
  describeDesktopError,
  downloadDesktopFile,
  type PairedDesktop,
} from '../../../entities/desktop';
import {t} from '../../../shared/i18n';
import {useAppDispatch} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import type {DetailOf} from './useSearchResult';

/** Downloads `file` and opens the system viewer: on mount, and again after `openFile`. */
export function useFileViewer(desktop: PairedDesktop, file: DetailOf<'file'>) {
  const dispatch = useAppDispatch();
  const {files} = useServices();
  const [isDownloading, setIsDownloading] = useState(true);
  const [receivedByteCount, setReceivedByteCount] = useState(0);
  const [failureText, setFailureText] = useState<string>();

  const downloadAndView = useEffectEvent(async (signal: AbortSignal) => {
    setReceivedByteCount(0);
    setFailureText(undefined);
    try {
      const bytes = await dispatch(
        downloadDesktopFile(desktop.id, file.fileId, {
          signal,
          // The last chunk of a cancelled download can arrive during the next one.
          onProgress: byteCount => !signal.aborted && setReceivedByteCount(byteCount),
        }),
      );
      if (!signal.aborted) {
        setIsDownloading(false);
        await files
          .viewFile({fileName: file.title, mimeType: file.mimeType, bytes})
          .catch(() => setFailureText(t('desktop.result.noViewer')));
      }
    } catch (error) {
      if (!signal.aborted) {
        setIsDownloading(false);
        setFailureText(describeDesktopError(error, desktop.name));
      }
    }
  });

  useEffect(() => {
    if (isDownloading) {
      const controller = new AbortController();
      downloadAndView(controller.signal);
      return () => controller.abort();
    }
  }, [isDownloading]);

  return {
    isDownloading,
    receivedByteCount,
    failureText,
    openFile: () => setIsDownloading(true),
    cancelDownload: () => setIsDownloading(false),
  };
}
