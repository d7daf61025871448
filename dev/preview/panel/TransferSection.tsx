import {useState} from 'react';
import {chooseFile} from '../browserFiles';
import {chooseFileContent} from '../browserTransferServices';
import {Section, useFakeState, type SectionProps} from './controls';

export function TransferSection({preview}: SectionProps) {
  const {nativeEvents, files, templateHost} = preview.services;
  const isAutomationEnabled = useFakeState(templateHost.isAutomationEnabled);
  const [text, setText] = useState('https://example.com/article');
  const [url, setUrl] = useState('keychime://pause?period=hour');
  const [token, setToken] = useState('');

  async function shareImage() {
    const image = await chooseFile('image/*');
    if (image) {
      nativeEvents.queueEvent({
        type: 'contentShared',
        content: {imageUri: URL.createObjectURL(image)},
      });
    }
  }

  async function openFile() {
    const content = await chooseFileContent();
    if (content) {
      files.openFile(content);
    }
  }

  return (
    <Section title="Other apps">
      <label>
        Text or link to share
        <input value={text} onChange={event => setText(event.target.value)} />
      </label>
      <button
        disabled={!text}
        onClick={() => nativeEvents.queueEvent({type: 'contentShared', content: {text}})}>
        Share to Keychime
      </button>
      <button onClick={shareImage}>Share an image</button>
      <button onClick={openFile}>Open a file</button>
      <label>
        Link to open
        <input value={url} onChange={event => setUrl(event.target.value)} />
      </label>
      <button onClick={() => nativeEvents.queueEvent({type: 'linkOpened', url})}>
        Open the link
      </button>
      {isAutomationEnabled && (
        <>
          <label>
            Automation token
            <input value={token} onChange={event => setToken(event.target.value)} />
          </label>
          <button
            onClick={() => nativeEvents.queueEvent({type: 'automationRequested', url, token})}>
            Broadcast the link
          </button>
        </>
      )}
      <p>Send nearby delivers to this preview’s other tabs, which share its storage.</p>
    </Section>
  );
}
