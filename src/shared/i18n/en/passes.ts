export const passes = {
  title: 'Passes',
  modeGroup: 'When to check for passes',
  modes: {
    background: {
      label: 'Background',
      description: 'Usually within the hour, and whenever you open Keychime.',
    },
    instant: {
      label: 'Tell me right away',
      description: 'Within seconds of a pass reaching your desktop’s mail.',
    },
  },
  noBackend: '“Tell me right away” is unavailable: this version of Keychime has no server.',
  registrationFailed:
    'Not active yet: the server could not be reached. Keychime will try again by itself.',
  recent: 'Recent · {{passCount}} of {{maxPassCount}}',
  checking: 'Checking for passes',
  checkNow: 'Check for passes',
  kinds: {
    boardingPass: 'Boarding pass',
    eventTicket: 'Ticket',
    coupon: 'Voucher',
    storeCard: 'Store card',
    generic: 'Pass',
  },
  transitTypes: {air: 'Flight', train: 'Train', bus: 'Bus', boat: 'Ferry', generic: 'Journey'},
  when: 'When (your time)',
  receivedOn: 'received {{date}}',
  updated: 'updated',
  updatedAgo: 'updated {{elapsed}}',
  wallet: {
    labels: {add: 'Add to Wallet', added: 'Added', opened: 'Sent to wallet'},
    addLabel: '{{label}}: {{title}}',
    addAgainLabel: '{{label}}: {{title}}. Add again',
    failures: {
      unavailable: 'This phone has no wallet app that opens passes. Install one and try again.',
      invalid: 'The wallet did not accept this pass. Ask its sender for a new one.',
      other: 'Could not open this pass. Try again, or open it from your mail.',
    },
  },
  notification: {
    newTitle: '{{kind}} arrived',
    updateTitle: '{{kind}} updated',
    datedSummary: '{{title}} · {{dateTime}} your time',
    body: '{{summary}}. Tap to add it to your wallet.',
    groupTitle: '{{count}} passes arrived',
  },
  permission: {
    title: 'Notifications are off',
    message: 'Passes still appear here, but Keychime cannot tell you when one arrives.',
    allow: 'Allow notifications',
  },
  outdated: {
    title: 'Update Keychime on {{name}}',
    message: 'Passes need version {{minVersion}} or later. {{name}} has {{version}}.',
  },
  waitingAtHome: 'New passes wait on {{name}} and arrive when you are home.',
  failures: {
    storage: {
      title: 'Could not save a pass',
      message: 'It is still on {{name}}. Free some space on this phone and try again.',
    },
    desktop: {
      title: 'Could not get a pass from {{name}}',
      message: 'Check Keychime there and try again.',
    },
  },
  empty: {
    title: 'No passes yet',
    message: 'When a boarding pass or ticket reaches your desktop’s mail, it appears here.',
  },
  unpaired: {
    title: 'From inbox to wallet',
    message:
      'Pair a desktop, and the boarding passes and tickets in its mail come straight to this phone.',
    bannerTitle: 'No desktop is paired',
    bannerMessage: 'These passes are saved on this phone. Pair a desktop to get new ones.',
    pair: 'Pair a desktop',
  },
} as const;
