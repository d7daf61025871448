import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectSettings, updateSettings} from '../../../entities/settings';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {logError, useAppDispatch, useAppSelector} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {Banner, Chip, useErrorReporting} from '../../../shared/ui';
import {readDamageReport, type DamageReport} from '../model/readDamageReport';

/** Reports stored records that failed to parse, until the user dismisses the report. */
export function DamagedDataBanner() {
  const dispatch = useAppDispatch();
  const runOperation = useErrorReporting();
  const {storage, deviceStorage, files} = useServices();
  const dismissedCount = useAppSelector(state => selectSettings(state).dismissedDamagedCount);
  const [report, setReport] = useState<DamageReport>();

  useEffect(() => {
    readDamageReport(storage, deviceStorage).then(result => result && setReport(result), logError);
  }, [deviceStorage, storage]);

  if (!report || report.count <= dismissedCount) {
    return null;
  }
  const {count, exportFile} = report;

  return (
    <View style={styles.container}>
      <Banner
        isError
        title={t('templates.damaged.title', {count})}
        message={t('templates.damaged.message')}>
        {exportFile && (
          <Chip
            label={t('templates.damaged.export')}
            onPress={() => runOperation(() => files.exportFile(exportFile))}
          />
        )}
        <Chip
          label={t('templates.damaged.dismiss')}
          onPress={() =>
            runOperation(() => dispatch(updateSettings({dismissedDamagedCount: count})))
          }
        />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({container: {paddingTop: spacing.md}});
