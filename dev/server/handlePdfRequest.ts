import type {IncomingMessage, ServerResponse} from 'node:http';
import {json as readJson} from 'node:stream/consumers';
import {chromium} from '@playwright/test';
import Mustache from 'mustache';
import {z} from 'zod';
import {findChromium} from './findChromium';

const documentSchema = z.object({
  title: z.string(),
  subtitle: z.string(),
  rows: z.array(z.object({time: z.string(), title: z.string(), detail: z.string()})),
});

/** Mustache escapes every value. */
const PAGE_TEMPLATE = `<!doctype html>
<title>{{title}}</title>
<style>
  @page { size: A4; margin: 18mm; }
  body { font: 11pt/1.4 monospace; overflow-wrap: anywhere; }
  header { padding-bottom: 12pt; border-bottom: 1.5pt dashed; }
  h1 { margin: 0; font-size: 18pt; }
  section { display: grid; grid-template-columns: 10ch 1fr; margin-top: 12pt; break-inside: avoid; }
  small { display: block; color: #555; }
</style>
<header><h1>{{title}}</h1>{{subtitle}}</header>
{{#rows}}
<section><div>{{time}}</div><div><b>{{title}}</b><small>{{detail}}</small></div></section>
{{/rows}}`;

/** Stands in for the platform's PDF renderer: responds to a JSON `PrintDocument` with its PDF. */
export async function handlePdfRequest(request: IncomingMessage, response: ServerResponse) {
  // Requiring JSON makes a browser refuse the request from any other origin.
  if (request.headers['content-type'] !== 'application/json') {
    response.writeHead(415).end();
    return;
  }
  const html = Mustache.render(PAGE_TEMPLATE, documentSchema.parse(await readJson(request)));
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage();
    await page.setContent(html);
    const pdf = await page.pdf({preferCSSPageSize: true});
    response.writeHead(200, {'content-type': 'application/pdf'}).end(pdf);
  } finally {
    await browser.close();
  }
}
