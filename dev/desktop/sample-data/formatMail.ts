type MailAttachment = {fileName: string; mimeType: string; bytes: Uint8Array};

export type Mail = {
  from: string;
  subject: string;
  /** In epoch milliseconds. */
  date: number;
  text: string;
  attachments?: MailAttachment[];
};

const BOUNDARY = 'part-boundary';

function formatAttachment({fileName, mimeType, bytes}: MailAttachment): string[] {
  return [
    `--${BOUNDARY}`,
    `Content-Type: ${mimeType}`,
    `Content-Disposition: attachment; filename="${fileName}"`,
    'Content-Transfer-Encoding: base64',
    '',
    Buffer.from(bytes).toString('base64').replace(/.{76}/g, '$&\r\n'),
  ];
}

/** Returns `mail` as an RFC 5322 message with UTF-8 headers. */
export function formatMail({from, subject, date, text, attachments = []}: Mail): string {
  return [
    `From: ${from}`,
    'To: Sam Okafor <sam@example.com>',
    `Subject: ${subject}`,
    `Date: ${new Date(date).toUTCString()}`,
    'MIME-Version: 1.0',
    `Content-Type: multipart/mixed; boundary="${BOUNDARY}"`,
    '',
    `--${BOUNDARY}`,
    'Content-Type: text/plain; charset=utf-8',
    'Content-Transfer-Encoding: 8bit',
    '',
    text,
    ...attachments.flatMap(formatAttachment),
    `--${BOUNDARY}--`,
    '',
  ].join('\r\n');
}

export function formatMboxMessage(mail: Mail): string {
  return `From - Thu Jan 01 00:00:00 1970\r\nX-Mozilla-Status: 0001\r\n${formatMail(mail)}\r\n`;
}
