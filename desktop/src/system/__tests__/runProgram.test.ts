import {runProgram} from '../runProgram';

it('rejects when the program does not exist', async () => {
  const result = runProgram({program: `${__dirname}/missing-program`, args: []});

  await expect(result).rejects.toMatchObject({code: 'ENOENT'});
});

it('succeeds when the program exits without reading a large input', async () => {
  const result = await runProgram({
    program: process.execPath,
    args: ['--version'],
    input: 'x'.repeat(1_000_000),
    exitTimeoutMs: 60_000,
  });

  expect(result).toEqual({isRunning: false});
});

it('reports a program that outlasts exitTimeoutMs as running', async () => {
  const result = await runProgram({
    program: process.execPath,
    args: ['-e', 'setTimeout(() => {}, 1000)'],
    exitTimeoutMs: 0,
  });

  expect(result).toEqual({isRunning: true});
});
