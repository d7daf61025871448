import {truncateSync, writeFileSync} from 'node:fs';
import {FILE_CHUNK_BYTES, MAX_DOWNLOAD_BYTES} from '@keychime/protocol';
import {act, screen} from '@testing-library/react-native';
import {openDesktopTab, waitUntilIdle} from '../../../../test/desktopScreenActions';
import {delayReply} from '../../../../test/networkFaults';
import {enterText, pressControl} from '../../../../test/screenActions';
import {setUpSampleDesktop} from '../../../../test/setUpSampleDesktop';

const startSearchApp = setUpSampleDesktop(directory => {
  writeFileSync(`${directory}/Deploy.sh`, 'exit');
  writeFileSync(`${directory}/Poster.png`, new Uint8Array(2 * FILE_CHUNK_BYTES));
  writeFileSync(`${directory}/Showreel.mov`, '');
  truncateSync(`${directory}/Showreel.mov`, MAX_DOWNLOAD_BYTES + 1);
});

async function submitSearchQuery(query: string) {
  const app = await startSearchApp();
  await openDesktopTab(app);
  await enterText('Search your desktop', query);
  return app;
}

it('reports that a script was only revealed after Open on desktop', async () => {
  const {listEffects} = await submitSearchQuery('deploy');

  await pressControl('Open on desktop');

  expect(await screen.findByText(/For safety, this kind of file is not opened/)).toBeOnTheScreen();
  expect(listEffects()).toEqual([{type: 'reveal', detail: 'Deploy.sh'}]);
});

it('offers no download for a file above the size limit', async () => {
  await submitSearchQuery('showreel');

  await pressControl('Open here');

  expect(await screen.findByText(/This file is over 50 MB/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Open file'})).toBeNull();
});

describe('a download that has received one of two chunks', () => {
  async function startPartialDownload() {
    const app = await submitSearchQuery('poster');
    let chunkCount = 0;
    const delayedReply = delayReply(
      app,
      ({headers}) => Number(headers.get('content-length')) > FILE_CHUNK_BYTES && ++chunkCount === 2,
    );
    await pressControl('Open here');
    await screen.findByRole('progressbar', {name: 'Downloading'});
    return {...app, releaseReply: await act(() => delayedReply)};
  }

  it('shows its progress', async () => {
    await startPartialDownload();

    expect(screen.getByText('256 KB of 512 KB')).toBeVisible();
  });

  it('opens the viewer after the last chunk', async () => {
    const {services, releaseReply} = await startPartialDownload();

    releaseReply();

    await screen.findByRole('button', {name: 'Open file'});
    expect(services.files.viewedFiles.map(({bytes}) => bytes.length)).toEqual([
      2 * FILE_CHUNK_BYTES,
    ]);
  });

  it('opens no viewer after Cancel', async () => {
    const app = await startPartialDownload();

    await pressControl('Cancel');
    app.releaseReply();
    await waitUntilIdle(app);

    expect(app.services.files.viewedFiles).toEqual([]);
  });
});
