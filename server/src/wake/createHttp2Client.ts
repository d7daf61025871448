import {type ClientHttp2Session, connect, type OutgoingHttpHeaders} from 'node:http2';
import {json} from 'node:stream/consumers';

const REQUEST_TIMEOUT_MS = 4000;

/** `body` is undefined unless the response has a JSON body. */
type Http2Response = {status: number; body: unknown};

/** Sends requests over one HTTP/2 session, which it reopens when needed. `fetch` lacks HTTP/2. */
export function createHttp2Client(origin: string) {
  let currentSession: ClientHttp2Session | null = null;

  function getSession(): ClientHttp2Session {
    if (currentSession === null || currentSession.closed || currentSession.destroyed) {
      // Each open stream also reports a session's error.
      currentSession = connect(origin).on('error', () => {});
    }
    return currentSession;
  }

  function sendRequest(headers: OutgoingHttpHeaders, body: string): Promise<Http2Response> {
    return new Promise((resolve, reject) => {
      const session = getSession();
      const stream = session.request(headers);
      const rejectAsClosed = () => reject(new Error('The stream closed without a response'));
      stream.setTimeout(REQUEST_TIMEOUT_MS, () => session.destroy());
      stream.on('error', reject).on('close', rejectAsClosed);
      stream.on('response', async responseHeaders => {
        stream.off('close', rejectAsClosed);
        const status = Number(responseHeaders[':status']);
        resolve({status, body: await json(stream).catch(() => undefined)});
      });
      stream.end(body);
    });
  }

  return {
    postJson(path: string, headers: OutgoingHttpHeaders, payload: object): Promise<Http2Response> {
      const sendOnce = () =>
        sendRequest({...headers, ':method': 'POST', ':path': path}, JSON.stringify(payload));
      // An idle session may have been dropped unnoticed, so one failure is retried on a new one.
      return sendOnce().catch(sendOnce);
    },
    close: () => currentSession?.destroy(),
  };
}
