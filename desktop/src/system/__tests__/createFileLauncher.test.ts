import {createFileLauncher} from '../createFileLauncher';

const POSIX_PATH = '/home/sam/Q1, Q2 & more.pdf';
const WINDOWS_PATH = 'C:\\Users\\Sam\\Q1, Q2 & more.pdf';

it.each([
  ['darwin', 'openPath', POSIX_PATH, 'open', [POSIX_PATH]],
  ['darwin', 'revealPath', POSIX_PATH, 'open', ['-R', POSIX_PATH]],
  ['win32', 'openPath', WINDOWS_PATH, 'explorer.exe', [`"${WINDOWS_PATH}"`]],
  ['win32', 'revealPath', WINDOWS_PATH, 'explorer.exe', [`/select,"${WINDOWS_PATH}"`]],
  ['linux', 'openPath', POSIX_PATH, 'xdg-open', [POSIX_PATH]],
] as const)(
  'passes the path as one argument on %s for %s',
  async (platform, method, filePath, program, args) => {
    const runProgram = jest.fn().mockResolvedValue({});

    await createFileLauncher(platform, runProgram)[method](filePath);

    expect(runProgram.mock.calls).toMatchObject([[{program, args}]]);
  },
);

it('reveals on Linux with a file URL whose commas are escaped', async () => {
  const runProgram = jest.fn().mockResolvedValue({});

  await createFileLauncher('linux', runProgram).revealPath(POSIX_PATH);

  expect(runProgram.mock.lastCall[0].args).toContain(
    'array:string:file:///home/sam/Q1%2C%20Q2%20&%20more.pdf',
  );
});

it('opens the parent directory on Linux when the D-Bus call fails', async () => {
  const runProgram = jest.fn().mockRejectedValueOnce(new Error('ServiceUnknown'));

  await createFileLauncher('linux', runProgram).revealPath(POSIX_PATH);

  expect(runProgram.mock.lastCall).toMatchObject([{program: 'xdg-open', args: ['/home/sam']}]);
});
