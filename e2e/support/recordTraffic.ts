import type {Page} from '@playwright/test';

/** Returns a list that grows by each request, WebSocket frame and envelope plaintext that `page` sends. */
export async function recordTraffic(page: Page): Promise<string[]> {
  const messages: string[] = [];
  page.on('request', request => {
    const headers = JSON.stringify(request.headers());
    messages.push(`${request.method()} ${request.url()} ${headers} ${request.postData() ?? ''}`);
  });
  page.on('websocket', socket => {
    messages.push(socket.url());
    socket.on('framesent', ({payload}) => messages.push(String(payload)));
  });
  await page.exposeFunction('recordPlaintext', (text: string) => messages.push(text));
  await page.addInitScript(() => {
    const encrypt = crypto.subtle.encrypt.bind(crypto.subtle);
    crypto.subtle.encrypt = async (algorithm, key, plaintext) => {
      await window.recordPlaintext(new TextDecoder().decode(plaintext));
      return encrypt(algorithm, key, plaintext);
    };
  });
  return messages;
}

declare global {
  interface Window {
    recordPlaintext(text: string): Promise<void>;
  }
}
