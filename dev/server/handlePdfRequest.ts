import type {IncomingMessage, ServerResponse} from 'node:http';

export async function handlePdfRequest(_request: IncomingMessage, _response: ServerResponse) {}
