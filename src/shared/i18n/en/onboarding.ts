export const onboarding = {
  progress: '{{stepNumber}} of {{stepCount}}',
  progressLabel: 'Set-up progress',
  continue: 'Continue',
  skip: 'Skip',
  finish: 'Start using Keychime',
  requestFailed: 'Could not ask for that. You can allow it later in your phone’s settings.',
  name: {
    title: 'Welcome to Keychime',
    message:
      'Messages you type once, and alarms you cannot miss. What should your templates call you?',
    note: 'No account and no sign-in.',
    label: 'Your name',
  },
  calendar: {
    title: 'Never miss an event',
    message: 'Keychime reads your calendars and rings before each event, even on silent.',
    note: 'Events never leave this phone.',
  },
  calendarChoice: {
    title: 'Pick your calendars',
    message: 'Every event in these gets an alarm, also the ones you add on other devices.',
  },
  alarms: {
    title: 'Ring through silent mode',
    message:
      'Allow alarms and notifications, so that Keychime can ring and get louder until you stop it.',
    note: 'You can pause alarms at any time.',
  },
  keyboard: {
    title: 'Templates in any app',
    message:
      'Turn on the Keychime keyboard in your phone’s settings. Then tap the globe key to insert a template.',
    note: 'The keyboard never goes online.',
    enable: 'Turn on the keyboard',
    enabled: 'The keyboard is on',
  },
} as const;
