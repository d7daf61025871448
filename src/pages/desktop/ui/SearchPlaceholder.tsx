import type {SearchKind} from '@keychime/protocol';
import {StyleSheet, View} from 'react-native';
import {isConnected, selectConnection, type PairedDesktop} from '../../../entities/desktop';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {Button, EmptyState, Illustration, Spinner} from '../../../shared/ui';
import type {DesktopSearch} from '../model/useDesktopSearch';

type Props = {
  desktop: PairedDesktop;
  query: string;
  kind?: SearchKind;
  phase: DesktopSearch['phase'];
  onClearKind(): void;
};

/** Fills the result list while it has no rows. */
export function SearchPlaceholder({
  desktop: {id, name, sourceKinds},
  query,
  kind,
  phase,
  onClearKind,
}: Props) {
  const {status} = useAppSelector(state => selectConnection(state, id));
  const names = {name, query, kind: t(`desktop.kinds.${kind ?? 'all'}`)};
  const searchAllButton = kind && (
    <Button variant="secondary" label={t('desktop.search.searchAll')} onPress={onClearKind} />
  );
  const hasSource = kind ? sourceKinds.includes(kind) : sourceKinds.length > 0;

  if (isConnected(status) && !hasSource) {
    return (
      <EmptyState
        illustration="content-files-folder-open"
        title={t(kind ? 'desktop.search.noSourceTitle' : 'desktop.search.noSourcesTitle', names)}
        message={t('desktop.search.noSourceMessage', names)}>
        {searchAllButton}
      </EmptyState>
    );
  }
  if (status === 'checking' || phase === 'loading') {
    return (
      <View style={styles.centered}>
        <Spinner />
      </View>
    );
  }
  if (!isConnected(status) || phase === 'failed') {
    return (
      <View style={styles.centered}>
        <Illustration name="internet-network-wifi-monitor" color="outline" />
      </View>
    );
  }
  if (phase === 'idle') {
    return (
      <EmptyState
        illustration="interface-essential-search-binocular"
        title={t('desktop.search.idleTitle', names)}
        message={t('desktop.search.idleMessage')}
      />
    );
  }
  return (
    <EmptyState
      illustration="interface-essential-search-remove"
      title={t('desktop.search.emptyTitle')}
      message={t(kind ? 'desktop.search.emptyKindMessage' : 'desktop.search.emptyMessage', names)}>
      {searchAllButton}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  centered: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl},
});
