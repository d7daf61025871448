import {WALLET_RESULTS} from '../../../src/shared/services';
import {STORE_OUTCOMES} from '../../fakes/billing';
import {callDesktopControl} from '../callDesktopControl';
import {Section, StateSelect, type SectionProps} from './controls';

export function PassesSection({preview}: SectionProps) {
  const {billing, recordEffect, wallet} = preview.services;
  const reportFailure = (error: Error) => recordEffect(error.message);
  const deliverPass = (kind: 'boardingPass' | 'eventTicket') =>
    callDesktopControl('deliverPass', kind).then(
      () => recordEffect('A mail with a pass reached the desktop'),
      reportFailure,
    );

  return (
    <Section title="Passes and paid tier">
      <button onClick={() => deliverPass('boardingPass')}>Mail a boarding pass</button>
      <button onClick={() => deliverPass('eventTicket')}>Mail a ticket</button>
      <button onClick={() => billing.completePayment('year')}>Approve or renew a payment</button>
      <button onClick={() => billing.subscribeAccount('month')}>Subscribe on another phone</button>
      <button onClick={billing.refundSubscription}>Refund</button>
      <StateSelect label="Store outcome" state={billing.storeOutcome} options={STORE_OUTCOMES} />
      <StateSelect label="Wallet result" state={wallet.walletResult} options={WALLET_RESULTS} />
    </Section>
  );
}
