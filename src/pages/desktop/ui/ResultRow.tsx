import type {SearchKind, SearchResult} from '@keychime/protocol';
import {memo} from 'react';
import {Keyboard, View} from 'react-native';
import type {PairedDesktop} from '../../../entities/desktop';
import {useOpenOnDesktop} from '../../../features/open-on-desktop';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Chip,
  ChipGroup,
  createThemedStyles,
  IconCircle,
  RowPressable,
  SplitRow,
  Text,
  type IconName,
} from '../../../shared/ui';
import {HighlightedMatches} from './HighlightedMatches';

const KIND_ICONS: Record<SearchKind, IconName> = {
  mail: 'mail',
  message: 'message',
  note: 'text-align-left',
  file: 'file',
  contact: 'user',
};

type Props = {
  desktop: PairedDesktop;
  result: SearchResult;
  dateText: string;
  isExpanded: boolean;
  onExpand(resultId: string | null): void;
};

function ResultActions({desktop, result}: Pick<Props, 'desktop' | 'result'>) {
  const navigation = useAppNavigation();
  const {openControl, revealControl} = useOpenOnDesktop(desktop, result.id);

  function openHere() {
    Keyboard.dismiss();
    navigation.navigate('SearchResult', {desktopId: desktop.id, resultId: result.id});
  }

  return (
    <ChipGroup>
      <Chip label={t('desktop.result.openHere')} onPress={openHere} />
      <Chip {...openControl} />
      <Chip {...revealControl} />
    </ChipGroup>
  );
}

export const ResultRow = memo(function ResultRow({
  desktop,
  result,
  dateText,
  isExpanded,
  onExpand,
}: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isExpanded && styles.expandedRow]}>
      <RowPressable
        aria-expanded={isExpanded}
        onPress={() => onExpand(isExpanded ? null : result.id)}
        style={styles.summary}>
        <View role="img" aria-label={t(`desktop.result.titles.${result.kind}`)}>
          <IconCircle name={KIND_ICONS[result.kind]} />
        </View>
        <View style={styles.text}>
          <SplitRow gap="sm">
            <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
              <HighlightedMatches text={result.title} ranges={result.titleHighlights} />
            </Text>
            <Text variant="metadata" color="textSecondary">
              {dateText}
            </Text>
          </SplitRow>
          <Text variant="metadata" color="textSecondary" numberOfLines={isExpanded ? 3 : 2}>
            <HighlightedMatches text={result.snippet} ranges={result.snippetHighlights} />
          </Text>
        </View>
      </RowPressable>
      {isExpanded && <ResultActions desktop={desktop} result={result} />}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {marginHorizontal: -spacing.gutter, paddingHorizontal: spacing.gutter},
  expandedRow: {paddingBottom: spacing.xs, backgroundColor: colors.surfacePressed},
  summary: {alignItems: 'flex-start', paddingVertical: spacing.sm + 2},
  text: {flex: 1},
  title: {maxWidth: '100%'},
}));
