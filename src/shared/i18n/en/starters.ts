export const starters = {
  title: 'Starters',
  intro: 'Add the ones you like, then make them your own.',
  add: 'Add',
  added: 'Added',
  addAll: 'Add all',
  // Each key of `questions` is a token of `body`.
  templates: {
    late: {
      title: 'Running late',
      keyword: ';late',
      body: 'Sorry, I’m running about {{minutes}} min late for {{event}}.',
      questions: {minutes: 'How many minutes?', event: 'Late for what?'},
    },
    signature: {
      title: 'Signature',
      keyword: ';sig',
      body: 'Best regards,\n{{name}}',
      questions: {name: 'Your name'},
    },
    meeting: {
      title: 'Suggest a meeting',
      keyword: ';meet',
      body: 'Hi {{name}}, are you free on {{day}} at {{time}}?',
      questions: {name: 'Who is it for?', day: 'Which day?', time: 'What time?'},
    },
    followUp: {
      title: 'Follow up',
      keyword: ';fup',
      body: 'Hi {{name}}, have you had a chance to look at {{topic}}? {{note}}',
      questions: {name: 'Who is it for?', topic: 'About what?', note: 'Anything to add?'},
    },
    invoice: {
      title: 'Invoice reminder',
      keyword: ';inv',
      body: 'Invoice {{number}} was due on {{date}}. Could you take a look?',
      questions: {number: 'Invoice number', date: 'When was it due?'},
    },
    away: {
      title: 'Out of office',
      keyword: ';ooo',
      body: 'I’m away until {{date}} and will reply when I’m back.\n{{name}}',
      questions: {date: 'When are you back?', name: 'Your name'},
    },
    link: {
      title: 'Share a link',
      keyword: ';link',
      body: 'Thought of you when I saw this: {{link}}',
      questions: {link: 'Link'},
    },
    parcel: {
      title: 'Parcel on its way',
      keyword: ';parcel',
      body: 'I posted your parcel on {{date}}. The tracking code is {{code}}.',
      questions: {date: 'When was it posted?', code: 'Tracking code'},
    },
    weather: {
      title: 'Weather report',
      keyword: ';wx',
      body: 'It’s {{weather}} here. How is it with you?',
      questions: {weather: 'Weather'},
    },
    bill: {
      title: 'Split the bill',
      keyword: ';bill',
      body: 'Your share comes to {{share}}. No rush! {{receipt}}',
      questions: {share: 'Their share', receipt: 'Receipt'},
    },
  },
} as const;
