import {act, screen} from '@testing-library/react-native';
import {Button} from 'react-native';
import {openDesktopTab} from '../../../../test/desktopScreenActions';
import {enterText, pressControl} from '../../../../test/screenActions';
import {
  parseValidLink,
  startTestDesktop,
  startTestPhone,
  type TestPhone,
} from '../../../../test/startPairedApp';
import {pairDesktop} from '../../../entities/desktop';
import type {QrScannerProps} from '../../../shared/services';

async function openScanner(app: TestPhone) {
  app.services.permissions.setStatus('camera', 'granted');
  await openDesktopTab(app);
  await pressControl('Pair a desktop');
}

async function pairWithPastedLink(linkText: string) {
  await openScanner(await startTestPhone(null));
  await pressControl('Paste a pairing link');
  await enterText('Pairing link', linkText);
  await pressControl('Continue');
  await screen.findByDisplayValue('Pixel 10');
  await pressControl('Pair');
}

it('pairs nothing when the desktop refuses a pasted link', async () => {
  const desktop = await startTestDesktop();
  await pairWithPastedLink(await desktop.createPairingLink());
  await screen.findByText('Approve on Studio iMac');

  await act(() => desktop.refusePairing());

  expect(await screen.findByText('Studio iMac refused this phone')).toBeVisible();
  expect(await desktop.listPhones()).toEqual([]);
});

it('asks for a new code when another phone has used the link', async () => {
  const desktop = await startTestDesktop();
  const linkText = await desktop.createPairingLink();
  await (await startTestPhone(null)).store.dispatch(pairDesktop(parseValidLink(linkText), 'First'));

  await pairWithPastedLink(linkText);

  expect(await screen.findByText('This code has been used')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Pair'})).toBeNull();
});

describe('a camera that fails', () => {
  function FailingScanner({onError}: QrScannerProps) {
    return (
      <Button title="Emit a camera error" onPress={() => onError(new Error('Camera in use'))} />
    );
  }

  beforeEach(async () => {
    const app = await startTestPhone(null);
    app.services.views = {...app.services.views, QrScanner: FailingScanner};
    await openScanner(app);
    await pressControl('Emit a camera error');
  });

  it('is replaced by a message', () => {
    expect(screen.getByText(/The camera is not available/)).toBeVisible();
  });

  it('is started again on retry', async () => {
    await pressControl('Try again');

    expect(screen.getByRole('button', {name: 'Emit a camera error'})).toBeVisible();
  });
});
