import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createRequestId} from '@keychime/protocol';
import {startTestDesktop} from './support/startTestDesktop';
import {createTestDirectory} from './support/testResources';

const NOTE_ACTION = {actionName: 'Append to a note', text: 'Buy milk'};

async function pairWithScript(script: string, ...args: string[]) {
  const actions = [{name: 'Script', command: [process.execPath, '-e', script, ...args]}];
  return (await startTestDesktop({config: {actions}})).pairPhone();
}

it('passes shell syntax in the text and in an argument to a command unchanged', async () => {
  const outputPath = path.join(createTestDirectory(), 'output $HOME.txt');
  const phone = await pairWithScript(
    'fs.writeFileSync(process.argv[1], fs.readFileSync(0))',
    outputPath,
  );
  const text = '$(echo a) `echo b`; "ü" | 東京\n';

  await phone.callMethod('runAction', {actionName: 'Script', text});

  expect(readFileSync(outputPath, 'utf8')).toBe(text);
});

it('answers actionFailed with the exit code of a failing command', async () => {
  const phone = await pairWithScript('process.exit(3)');

  const result = phone.callMethod('runAction', {actionName: 'Script', text: ''});

  await expect(result).rejects.toMatchObject({
    code: 'actionFailed',
    message: expect.stringContaining('code 3'),
  });
});

it('answers unknownAction to a name that the desktop does not define', async () => {
  const phone = await (await startTestDesktop()).pairPhone();

  const result = phone.callMethod('runAction', {actionName: 'date', text: ''});

  await expect(result).rejects.toMatchObject({code: 'unknownAction'});
});

it('runs an action twice for two request ids', async () => {
  const desktop = await startTestDesktop();
  const phone = await desktop.pairPhone();

  await phone.callMethod('runAction', NOTE_ACTION);
  await phone.callMethod('runAction', NOTE_ACTION);

  expect(desktop.readNote()).toBe('Buy milk\nBuy milk\n');
});

it('returns the stored result without a second run when a retry reuses the request id', async () => {
  const desktop = await startTestDesktop();
  const phone = await desktop.pairPhone();
  const requestId = createRequestId();
  await phone.callMethod('runAction', NOTE_ACTION, {requestId});

  const result = await phone.callMethod('runAction', NOTE_ACTION, {requestId});

  expect(result).toEqual({isRunning: false});
  expect(desktop.readNote()).toBe('Buy milk\n');
});
