import {useMemo, useState} from 'react';
import {selectTemplateRecords} from '../../../entities/template';
import {
  importTemplates,
  planImport,
  type ConflictPolicy,
  type ParsedTemplateFile,
} from '../../../features/import-templates';
import {t} from '../../../shared/i18n';
import {useAppDispatch, useAppSelector} from '../../../shared/lib';
import {useErrorReporting, useSnackbar} from '../../../shared/ui';

export function useImportPlan(file: ParsedTemplateFile, onImported: () => void) {
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const runOperation = useErrorReporting();
  const [conflictPolicy, setConflictPolicy] = useState<ConflictPolicy>('keepBoth');
  const currentRecords = useAppSelector(selectTemplateRecords);
  // Keeps the closing screen from listing the imported templates as duplicates.
  const [recordsBeforeImport, setRecordsBeforeImport] = useState<typeof currentRecords>();
  const records = recordsBeforeImport ?? currentRecords;
  const plan = useMemo(
    () => planImport(file, records, conflictPolicy),
    [file, records, conflictPolicy],
  );

  async function confirmImport() {
    setRecordsBeforeImport(records);
    if (await runOperation(() => dispatch(importTemplates(file, conflictPolicy)))) {
      showMessage({text: t('transfer.preview.imported', {count: plan.items.length})});
      onImported();
    } else {
      setRecordsBeforeImport(undefined);
    }
  }

  return {
    plan,
    conflictPolicy,
    setConflictPolicy,
    confirmImport,
    isImporting: recordsBeforeImport !== undefined,
  };
}
