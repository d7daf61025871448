import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useServices} from '../../../shared/services';
import {Icon, ListRow, Notice, Text, useErrorReporting, useSnackbar} from '../../../shared/ui';
import {listContactFields, type ContactField} from '../model/listContactFields';
import type {DetailOf} from '../model/useSearchResult';
import {ResultCard} from './ResultCard';

function ContactFieldRow({field: {icon, label, value, url}}: {field: ContactField}) {
  const {appLifecycle, clipboard} = useServices();
  const runOperation = useErrorReporting();
  const showMessage = useSnackbar();

  async function copyValue() {
    await clipboard.setText(value);
    showMessage({text: t('fill.copied')});
  }

  return (
    <ListRow
      icon={icon}
      title={value}
      description={label}
      trailing={<Icon name={url ? 'external-link' : 'copy'} size={20} color="textSecondary" />}
      onPress={() =>
        url
          ? runOperation(() => appLifecycle.openUrl(url), t('desktop.result.noApp'))
          : runOperation(copyValue, t('fill.copyFailed'))
      }
    />
  );
}

export function ContactResult({contact}: {contact: DetailOf<'contact'>}) {
  const fields = listContactFields(contact);
  return (
    <ResultCard title={contact.title} metadataLines={[contact.jobTitle, contact.organization]}>
      <View style={styles.fields}>
        {fields.map((field, index) => (
          <ContactFieldRow key={index} field={field} />
        ))}
        {fields.length === 0 && <Notice text={t('desktop.result.noContactFields')} />}
      </View>
      {contact.note ? <Text selectable>{contact.note}</Text> : null}
    </ResultCard>
  );
}

// A row extends by one gutter on each side, which must end at the border of the card.
const styles = StyleSheet.create({fields: {paddingHorizontal: spacing.gutter - spacing.lg}});
