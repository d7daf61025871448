import {truncateText, type TemplateDraft} from '@keychime/protocol';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {Icon, SplitRow, Tag, Text} from '../../../shared/ui';
import {HighlightedTokens} from './HighlightedTokens';

/** More characters than one line can show at the maximum content width. */
const EXCERPT_LENGTH = 160;

type Props = {
  template: TemplateDraft;
  /** False if the row has its own bolt button. */
  showsActionIcon?: boolean;
  /** Further lines below the excerpt. */
  children?: ReactNode;
};

/** The content of a template's list row: title, keyword and the start of the body. */
export function TemplateSummary({template, showsActionIcon = template.isAction, children}: Props) {
  const excerpt = truncateText(template.body.trimStart(), EXCERPT_LENGTH).replace(/\s+/g, ' ');

  return (
    <View style={styles.summary}>
      <SplitRow>
        <View style={styles.titleGroup}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
            {template.title}
          </Text>
          {showsActionIcon && (
            <View accessible role="img" aria-label={t('templates.runsOnDesktop')}>
              <Icon name="zap" size={20} />
            </View>
          )}
        </View>
        {template.keyword ? <Tag text={template.keyword} /> : null}
      </SplitRow>
      <Text variant="metadata" color="textSecondary" numberOfLines={1}>
        <HighlightedTokens body={excerpt} />
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flex: 1, gap: 2},
  titleGroup: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flexShrink: 1},
});
