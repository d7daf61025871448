import type {Blank} from '@keychime/protocol';
import {useEffect, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {formatCachedValue} from '../../../entities/cached-value';
import {CurrencyFields} from '../../../entities/template';
import {sizes, spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {formatDecimal, parseDecimal, useRegionalSettings} from '../../../shared/lib';
import {createThemedStyles, Stack, TextField} from '../../../shared/ui';
import type {FillActions} from '../model/useFillForm';
import {useLookup} from '../model/useLookup';
import {LookupStatus} from './LookupStatus';

type Props = {
  blank: Blank;
  actions: FillActions;
  /** The text field of the value, which also takes manual entry. */
  children: ReactNode;
};

/** A weather or currency blank with the parameters of its look-up. */
export function LookupField({blank, actions, children}: Props) {
  const styles = useStyles();
  const {locale} = useRegionalSettings();
  const [parameters, setParameters] = useState({
    location: blank.location ?? '',
    amount: formatDecimal(blank.amount, locale),
    fromCurrency: blank.fromCurrency ?? '',
    toCurrency: blank.toCurrency ?? '',
  });
  const amount = parseDecimal(parameters.amount, locale);
  const isAmountInvalid = parameters.amount.trim() !== '' && amount === undefined;
  const currentBlank = {...blank, ...parameters, amount};
  const lookup = useLookup(currentBlank);
  const lookupValue =
    lookup.entry && !isAmountInvalid
      ? formatCachedValue(lookup.entry, currentBlank, locale)
      : undefined;

  const {setLookupValue} = actions;
  useEffect(() => setLookupValue(blank.key, lookupValue), [blank.key, lookupValue, setLookupValue]);

  function updateParameters(changes: Partial<typeof parameters>) {
    setParameters({...parameters, ...changes});
    actions.setEnteredValue(blank.key, undefined);
  }

  return (
    <Stack gap="sm">
      {children}
      <View style={styles.parameters}>
        <LookupStatus {...lookup} />
        {blank.type === 'weather' ? (
          <TextField
            label={t('fill.lookup.location')}
            value={parameters.location}
            onChangeText={location => updateParameters({location})}
          />
        ) : (
          <CurrencyFields
            values={parameters}
            errors={isAmountInvalid ? {amount: t('fill.numberInvalid')} : {}}
            onChange={updateParameters}
          />
        )}
      </View>
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  parameters: {
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: sizes.border,
    borderLeftColor: colors.surfaceVariant,
  },
}));
