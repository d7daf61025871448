export const settings = {
  title: 'Settings',
  sections: {you: 'You', desktops: 'Desktops', data: 'Your data'},
  name: 'Name',
  nameTitle: 'Your name',
  nameUnset: 'Not set',
  keyboard: 'Keyboard',
  automation: 'Voice and automation',
  haptics: 'Haptics',
  pairDesktop: 'Pair a desktop',
  paidTier: 'Paid tier',
  theme: {
    title: 'Theme',
    automaticDescription: 'Automatic follows your phone: Paper in light mode, Ember in dark mode.',
    names: {
      automatic: 'Automatic',
      paper: 'Paper',
      ember: 'Ember',
      white: 'White',
      black: 'Black',
      sky: 'Sky',
      phosphor: 'Phosphor',
      ice: 'Ice',
      cobalt: 'Cobalt',
      plum: 'Plum',
      rose: 'Rose',
      forest: 'Forest',
      graphite: 'Graphite',
    },
  },
  privacy: {
    title: 'Privacy',
    summary: 'No account.\nNo ads.\nNo analytics.',
    local: 'Stays on this phone',
    encrypted: 'Goes only to your desktop',
    server: 'What the server receives',
    calendar: {
      title: 'Calendars and reminders',
      description: 'Events are never sent, exported or backed up. Reminders are not read at all.',
    },
    keyboard: {
      title: 'What you type',
      description:
        'The keyboard never goes online, keeps nothing you type and does not read password fields.',
    },
    desktop: {
      title: 'Templates, searches and passes',
      description:
        'They are encrypted from end to end. Away from home they pass through a relay that cannot read them and keeps no connection logs.',
    },
    wake: {
      title: 'A random wake-up address',
      description:
        'It lets the server wake the app. On an iPhone it comes with Apple’s device token. In “tell me right away” mode the server learns that a pass arrived, and nothing about it.',
    },
    receipt: {
      title: 'Your store receipt',
      description: 'Only if you subscribe. It is checked with the store and not kept.',
    },
    values: {
      title: 'Places and currency codes',
      description: 'Only those in your weather and currency blanks. Amounts stay on this phone.',
    },
  },
  about: {
    title: 'About',
    appName: 'Keychime',
    version: 'Version {{version}}',
    credits: 'Credits',
    linkFailed: 'Could not open the link. Check that a browser is installed.',
    pixelFont: {
      title: 'Press Start 2P',
      description: 'Font by CodeMan38 · SIL Open Font License 1.1',
    },
    monoFont: {
      title: 'JetBrains Mono',
      description: 'Font by JetBrains · SIL Open Font License 1.1',
    },
    illustrations: {title: 'Streamline Pixel', description: 'Icons by Streamline · CC BY 4.0'},
    icons: {title: 'Pixelarticons', description: 'Icons by Gerrit Halfmann · MIT'},
    weather: {title: 'Open-Meteo', description: 'Weather data · CC BY 4.0'},
  },
} as const;
