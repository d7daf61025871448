import {format, hoursToMilliseconds} from 'date-fns';
import {createPdf} from './createPdf';
import {formatMail, formatMboxMessage, type Mail} from './formatMail';

type SampleFile = {relativePath: string; content: string; modifiedAt: number};

/** More than two pages of results for the word "invoice". */
const INVOICE_COUNT = 48;

function subtractDays(now: number, dayCount: number): number {
  return now - hoursToMilliseconds(dayCount * 24);
}

function createMailFiles(now: number): SampleFile[] {
  const inbox: Mail[] = [
    {
      from: 'Severn Air <bookings@severnair.example>',
      subject: 'Your booking is confirmed',
      date: subtractDays(now, 0.1),
      text: 'Flight 1339 to Lisbon departs Tuesday 18:15 from gate 12.\n\nYour booking reference is K7Q2LM. Check-in opens 24 hours before departure.',
    },
    {
      from: 'Tom Whitfield <tom@northlight.example>',
      subject: 'Design review moved to Room 4',
      date: subtractDays(now, 1.2),
      text: 'Hi Sam,\n\nThe projector in Room 2 has given up, so we are in Room 4. Could you bring the packaging sketches?\n\nTom',
    },
    {
      from: '田中 優子 <yuko@kissa.example>',
      subject: '来週の打ち合わせ',
      date: subtractDays(now, 4),
      text: '来週の東京での打ち合わせを楽しみにしています。資料は金曜日までにお送りします。',
    },
  ];
  const invoices = Array.from({length: INVOICE_COUNT}, (_, index) =>
    formatMboxMessage({
      from: 'Harbourside Studios <accounts@harbourside.example>',
      subject: `Invoice ${1000 + INVOICE_COUNT - index}`,
      date: subtractDays(now, 2 + index * 7),
      text: `Your invoice for this week's desk hire comes to £${60 + (index % 4) * 15}. Payment is due in 14 days.`,
    }),
  );
  return [
    ...inbox.map((mail, index) => ({
      relativePath: `Mail/Inbox/cur/${index + 1}.studio`,
      content: formatMail(mail),
      modifiedAt: mail.date,
    })),
    {relativePath: 'Mail/Receipts', content: invoices.join(''), modifiedAt: subtractDays(now, 2)},
  ];
}

function createChatFiles(now: number): SampleFile[] {
  const whatsAppDate = subtractDays(now, 14);
  const day = format(whatsAppDate, 'dd/MM/yyyy');
  const telegramDate = subtractDays(now, 3);
  const telegramMessage = {
    id: 1,
    type: 'message',
    date: format(telegramDate, "yyyy-MM-dd'T'HH:mm:ss"),
    from: 'Marek',
    text: ['Bouldering on ', {type: 'bold', text: 'Thursday'}, ' at seven?'],
  };
  return [
    {
      relativePath: 'Chats/WhatsApp Chat with Priya.txt',
      content: [
        '24/06/2024, 09:00 - Messages and calls are end-to-end encrypted.',
        `${day}, 19:02 - Priya: Are we still on for Lisbon?`,
        `${day}, 19:05 - Sam: Yes! Booking the flights tonight.`,
      ].join('\n'),
      modifiedAt: whatsAppDate,
    },
    {
      relativePath: 'Chats/Climbing/result.json',
      content: JSON.stringify({name: 'Climbing club', messages: [telegramMessage]}),
      modifiedAt: telegramDate,
    },
  ];
}

function createDocumentFiles(now: number): SampleFile[] {
  return [
    {
      relativePath: 'Notes/Places to eat.md',
      content:
        '# Places to eat\n\nBest custard tarts in Lisbon: go before ten\n\n- Grilled sardines in Alfama\n- The market hall for a late lunch\n',
      modifiedAt: subtractDays(now, 8),
    },
    {
      relativePath: 'Notes/Design review.txt',
      content: 'Agree the packaging colours.\nAsk Tom about the print deadline.\n',
      modifiedAt: subtractDays(now, 2.5),
    },
    {
      relativePath: 'Documents/Travel/Lisbon/Trip budget.pdf',
      content: createPdf(['Trip budget', 'Flights: 184 EUR', 'Flat: 320 EUR', 'Food: 150 EUR']),
      modifiedAt: subtractDays(now, 3),
    },
    {
      relativePath: 'Documents/Travel/Packing list.txt',
      content: 'Passport\nPlug adapter\nWalking shoes\n',
      modifiedAt: subtractDays(now, 5),
    },
  ];
}

function createContactFile(now: number): SampleFile {
  const cards = [
    [
      'FN:Inês Carvalho',
      'TITLE:Host',
      'ADR;TYPE=HOME:;;;Lisbon;;;',
      'TEL;TYPE=CELL:+44 7700 900417',
      'EMAIL;TYPE=HOME:ines@carvalho.example',
      'NOTE:The keys are at the café downstairs.',
    ],
    ['FN:Priya Nair', 'TEL;TYPE=CELL:+44 7700 900123', 'EMAIL:priya@nair.example'],
    ['FN:Tom Whitfield', 'ORG:Northlight Design', 'EMAIL;TYPE=WORK:tom@northlight.example'],
  ];
  const lines = cards.flatMap(card => ['BEGIN:VCARD', 'VERSION:3.0', ...card, 'END:VCARD']);
  return {relativePath: 'Contacts/contacts.vcf', content: lines.join('\r\n'), modifiedAt: now};
}

export function createSampleFiles(now: number): SampleFile[] {
  return [
    ...createMailFiles(now),
    ...createChatFiles(now),
    ...createDocumentFiles(now),
    createContactFile(now),
  ];
}
