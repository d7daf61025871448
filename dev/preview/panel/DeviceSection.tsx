import {PERMISSION_NAMES, PERMISSION_STATUSES} from '../../../src/shared/services';
import {Section, Select, StateSelect, useFakeState, type SectionProps} from './controls';

export function DeviceSection({preview}: SectionProps) {
  const {network, storageCondition, device, clipboard, push} = preview.services;
  return (
    <Section title="Phone">
      <button onClick={preview.loadSampleData}>Load sample data</button>
      <button onClick={preview.resetPreview}>Reset</button>
      <button onClick={push.triggerWake}>Send a wake-up</button>
      <StateSelect
        label="Network"
        state={network.currentNetwork}
        options={['homeWifi', 'otherWifi', 'cellular', 'offline']}
      />
      <StateSelect label="Text size" state={preview.fontScale} options={[1, 1.3, 1.6, 2]} />
      <StateSelect
        label="Storage"
        state={storageCondition}
        options={['working', 'full', 'unreadable']}
      />
      <StateSelect label="Platform" state={device.platformState} options={['android', 'ios']} />
      <label>
        Set the clipboard
        <input onBlur={event => clipboard.setText(event.target.value)} />
      </label>
    </Section>
  );
}

export function PermissionsSection({preview}: SectionProps) {
  const {permissions, appLifecycle} = preview.services;
  const statuses = useFakeState(permissions.statuses);
  return (
    <Section title="Permissions" isOpen={false}>
      {PERMISSION_NAMES.map(name => (
        <Select
          key={name}
          label={name}
          options={PERMISSION_STATUSES}
          value={statuses[name]}
          onChange={status => {
            permissions.setStatus(name, status);
            appLifecycle.enterForeground();
          }}
        />
      ))}
    </Section>
  );
}

export function EffectsSection({preview}: SectionProps) {
  const effects = useFakeState(preview.services.effects);
  return (
    <Section title="Outside the app">
      {effects.length === 0 && <p>Copied text, notifications and opened links appear here.</p>}
      {effects.slice(0, 4).map((effect, index) => (
        <p key={index}>{effect}</p>
      ))}
    </Section>
  );
}
