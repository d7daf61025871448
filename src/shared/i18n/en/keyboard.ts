export const keyboard = {
  title: 'Keyboard',
  enabled: {
    title: 'The keyboard is on',
    message: 'Your templates are behind the globe key in any app.',
  },
  disabled: {
    title: 'The keyboard is off',
    message: 'Turn it on to type your templates in any app.',
  },
  openSettings: 'Open keyboard settings',
  openSettingsFailed: 'Could not open the settings. Open them from your home screen.',
  enableTitle: 'Turn it on',
  enableSteps: {
    android: [
      'Open keyboard settings.',
      'Switch on Keychime. Android shows the same warning for every keyboard.',
      'Come back here to try it.',
    ],
    ios: [
      'Open keyboard settings.',
      'Tap Keyboards and switch on Keychime. It does not need Full Access.',
      'Come back here to try it.',
    ],
  },
  usageTitle: 'Use it',
  usageSteps: {
    typeKeyword: 'Type a template’s keyword, or leave the cursor where the text should go.',
    switchKeyboard: {
      android: 'Tap the globe or keyboard button below the keys, and choose Keychime.',
      ios: 'Hold the globe key and choose Keychime.',
    },
    tapTemplate: 'Tap the template. It replaces the keyword.',
    fillBlanks: 'If it has blanks left, tap Fill blanks.',
  },
  practice: {
    label: 'Try it here',
    hint: 'not saved',
    placeholder: 'Tap, then switch keyboard',
    keywordPlaceholder: 'Type {{keyword}}',
  },
} as const;
