import type {DevDesktop} from '../../desktop/startDevDesktop';
import {callDesktopControl} from '../callDesktopControl';
import {presentedCode, presentPairingCode} from '../views/QrScanner';
import {Section, useFakeState, type SectionProps} from './controls';
import {useDevDesktop} from './useDevDesktop';

const MAX_EFFECT_COUNT = 4;

function describeEffect(effect: ReturnType<DevDesktop['listEffects']>[number]): string {
  if (effect.type === 'action') {
    return `Ran “${effect.actionName}” with “${effect.detail}”`;
  }
  return `${effect.type === 'open' ? 'Opened' : 'Revealed'} ${effect.detail}`;
}

function PairingControls({pendingPhoneName}: {pendingPhoneName: string | null}) {
  const isCodeWaiting = useFakeState(presentedCode) !== null;
  if (pendingPhoneName) {
    return (
      <>
        <p>Pair with “{pendingPhoneName}”?</p>
        <button onClick={() => callDesktopControl('approvePairing')}>Approve</button>
        <button onClick={() => callDesktopControl('refusePairing')}>Refuse</button>
      </>
    );
  }
  return (
    <>
      <button onClick={() => presentPairingCode({autoApprove: false})}>
        Show the pairing code
      </button>
      <button onClick={() => presentedCode.setValue('Table 12')}>Show another code</button>
      <button onClick={() => callDesktopControl('expirePairingLink')}>Expire the code</button>
      {isCodeWaiting && <p>To scan it, open the Desktop tab and choose “Pair a desktop”.</p>}
    </>
  );
}

/** The phone syncs on a wake-up, so each edit sends one. */
function TemplateForm({preview}: SectionProps) {
  const {triggerWake} = preview.services.push;

  async function saveTemplate(fields: FormData) {
    await callDesktopControl('saveTemplate', {
      title: String(fields.get('title')),
      body: String(fields.get('body')),
    });
    await triggerWake();
  }

  return (
    <form action={saveTemplate}>
      <label>
        Template title
        <input name="title" required maxLength={60} defaultValue="From the desktop" />
      </label>
      <label>
        Template text
        <input name="body" required defaultValue="Hello {{name}}" />
      </label>
      <button>Save on the desktop</button>
    </form>
  );
}

export function DesktopSection({preview}: SectionProps) {
  const desktop = useDevDesktop();
  if (!desktop) {
    return null;
  }
  const {isRunning, hasPaidTier, phones, pendingPhoneName, effects} = desktop;
  const phoneNames = phones.map(({name}) => name).join(', ') || 'no phone';

  return (
    <Section title="Sample desktop">
      {isRunning ? (
        <>
          <p>
            {hasPaidTier ? 'Licensed' : 'Not licensed'}, knows {phoneNames}. Try a search for
            lisbon.
          </p>
          <PairingControls pendingPhoneName={pendingPhoneName} />
          <button onClick={() => callDesktopControl('stop')}>Stop the desktop</button>
          {phones.length > 0 && (
            <button onClick={() => callDesktopControl('removePhone')}>Remove its phones</button>
          )}
          {!hasPaidTier && (
            <button onClick={() => callDesktopControl('activatePaidTier')}>
              Activate its paid tier
            </button>
          )}
          <TemplateForm preview={preview} />
        </>
      ) : (
        <button onClick={() => callDesktopControl('start')}>Start the desktop</button>
      )}
      {effects.length === 0 && <p>What the desktop opens or runs appears here.</p>}
      {effects
        .slice(-MAX_EFFECT_COUNT)
        .reverse()
        .map((effect, index) => (
          <p key={index}>{describeEffect(effect)}</p>
        ))}
    </Section>
  );
}
