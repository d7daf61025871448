import {useRef} from 'react';
import {typography} from '../../../src/shared/config';
import {t} from '../../../src/shared/i18n';
import type {DateTimePickerProps} from '../../../src/shared/services';
import {Button, Dialog, useColors} from '../../../src/shared/ui';

export function DateTimePicker({mode, title, value, onConfirm, onDismiss}: DateTimePickerProps) {
  const colors = useColors();
  const inputRef = useRef<HTMLInputElement>(null);
  const inputStyle = {
    padding: 12,
    font: `16px ${typography.body.fontFamily}`,
    color: colors.foreground,
    background: 'none',
    border: `1px solid ${colors.outline}`,
    borderRadius: 8,
  };
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={`Pick a ${mode}`}
        defaultValue={value}
        style={inputStyle}
      />
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(inputRef.current?.value || value)}
      />
    </Dialog>
  );
}
