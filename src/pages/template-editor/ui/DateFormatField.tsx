import {DATE_STYLES, isValidDateFormat} from '@keychime/protocol';
import {formatBlankDate} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {toLocalDateTime, useRegionalSettings} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {Chip, ChipGroup, Field, TextField} from '../../../shared/ui';

const INITIAL_PATTERN = 'EEE d MMM';

type Props = {value: string; error?: string; onChange(dateFormat: string): void};

export function DateFormatField({value, error, onChange}: Props) {
  const {clock} = useServices();
  const {locale, timeZone} = useRegionalSettings();
  const formatToday = (dateFormat: string) =>
    formatBlankDate(toLocalDateTime(clock.getNow(), timeZone), dateFormat, locale);
  const isPattern = DATE_STYLES.every(style => style !== value);

  return (
    <>
      <Field label={t('editor.blank.dateFormat')}>
        <ChipGroup>
          {DATE_STYLES.map(style => (
            <Chip
              key={style}
              role="radio"
              label={formatToday(style)}
              isSelected={value === style}
              onPress={() => onChange(style)}
            />
          ))}
          <Chip
            role="radio"
            label={t('editor.blank.customFormat')}
            isSelected={isPattern}
            onPress={() => onChange(isPattern ? value : INITIAL_PATTERN)}
          />
        </ChipGroup>
      </Field>
      {isPattern && (
        <TextField
          label={t('editor.blank.datePattern')}
          hint={isValidDateFormat(value) ? formatToday(value) : undefined}
          error={error}
          autoCapitalize="none"
          autoCorrect={false}
          value={value}
          onChangeText={onChange}
        />
      )}
    </>
  );
}
