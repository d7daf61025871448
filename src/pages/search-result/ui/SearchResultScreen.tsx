import type {SearchResultDetail} from '@keychime/protocol';
import {StyleSheet, View} from 'react-native';
import {
  describeDesktopError,
  hasLinkErrorCode,
  selectDesktop,
  type PairedDesktop,
} from '../../../entities/desktop';
import {useOpenOnDesktop} from '../../../features/open-on-desktop';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {useAppNavigation, type ScreenProps} from '../../../shared/navigation';
import {Button, ButtonRow, EmptyState, Screen, Spinner} from '../../../shared/ui';
import {useSearchResult} from '../model/useSearchResult';
import {ContactResult} from './ContactResult';
import {FileResult} from './FileResult';
import {TextResult} from './TextResult';

function ResultContent({desktop, detail}: {desktop: PairedDesktop; detail: SearchResultDetail}) {
  switch (detail.kind) {
    case 'file':
      return <FileResult desktop={desktop} file={detail} />;
    case 'contact':
      return <ContactResult contact={detail} />;
    default:
      return <TextResult detail={detail} />;
  }
}

function ResultScreen({desktop, resultId}: {desktop: PairedDesktop; resultId: string}) {
  const navigation = useAppNavigation();
  const {detail, error, loadResult} = useSearchResult(desktop.id, resultId);
  const {openControl, revealControl} = useOpenOnDesktop(desktop, resultId);

  return (
    <Screen
      title={t(detail ? `desktop.result.titles.${detail.kind}` : 'desktop.result.title')}
      onBack={navigation.goBack}
      footer={
        detail && (
          <ButtonRow>
            <Button variant="secondary" icon="monitor" {...openControl} />
            <Button variant="secondary" {...revealControl} />
          </ButtonRow>
        )
      }>
      {detail && <ResultContent desktop={desktop} detail={detail} />}
      {error && (
        <EmptyState
          illustration="interface-essential-file-error"
          title={t('desktop.result.failedTitle')}
          message={describeDesktopError(error, desktop.name)}>
          {hasLinkErrorCode(error, 'notFound') ? (
            <Button label={t('desktop.result.backToSearch')} onPress={navigation.goBack} />
          ) : (
            <Button label={t('common.retry')} onPress={loadResult} />
          )}
        </EmptyState>
      )}
      {!detail && !error && (
        <View style={styles.loading}>
          <Spinner />
        </View>
      )}
    </Screen>
  );
}

export function SearchResultScreen({route: {params}}: ScreenProps<'SearchResult'>) {
  const desktop = useAppSelector(state => selectDesktop(state, params.desktopId));
  return desktop ? (
    <ResultScreen key={params.resultId} desktop={desktop} resultId={params.resultId} />
  ) : null;
}

const styles = StyleSheet.create({loading: {flexGrow: 1, justifyContent: 'center'}});
