import {TemplateFileError} from '@keychime/protocol';
import {useEffect, useState} from 'react';
import {readTemplateFile, type ParsedTemplateFile} from '../../../features/import-templates';
import {t} from '../../../shared/i18n';
import {useAppDispatch} from '../../../shared/lib';
import type {IncomingFile} from '../../../shared/services';

/** Both are absent while the file is being read. */
type ReadResult = {parsedFile?: ParsedTemplateFile; failureText?: string};

function describeFailure(error: unknown, fileName: string): string {
  if (!(error instanceof TemplateFileError)) {
    return t('transfer.fileErrors.unreadable', {fileName});
  }
  const {code, lineNumber} = error;
  return lineNumber
    ? t('transfer.fileErrors.invalidLine', {fileName, lineNumber})
    : t(`transfer.fileErrors.${code}`, {fileName});
}

export function useTemplateFile(file: IncomingFile): ReadResult {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<ReadResult>({});

  useEffect(() => {
    dispatch(readTemplateFile(file)).then(
      parsedFile => setResult({parsedFile}),
      error => setResult({failureText: describeFailure(error, file.fileName)}),
    );
  }, [dispatch, file]);

  return result;
}
