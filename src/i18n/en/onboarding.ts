export const onboarding = {
  stepCount: 'Step {{step}} of {{total}}',
  skip: 'Skip',
  next: 'Continue',
  finish: 'See my apps',
  notNow: 'Not now',
  welcome: {
    title: 'Welcome to Kitscope',
    message:
      'Your apps, their updates and your phone’s vital signs, in one place. It all stays on your phone.',
    updates: { title: 'Find updates', description: 'Check every app in one go.' },
    backups: {
      title: 'Share and back up',
      description: 'Send apps without internet, or keep a copy for later.',
    },
    dashboard: {
      title: 'Know your phone',
      description: 'Screen time, data use, battery and hardware.',
    },
  },
  privacy: {
    title: 'Everything stays on your phone',
    message: 'Kitscope has no account and no server of its own.',
    local: {
      title: 'Nothing is collected',
      description: 'No analytics, no ads and no crash reports.',
    },
    lookup: {
      title: 'One exception, when you ask',
      description:
        'An update check sends your apps’ package names to Google Play to read their store pages.',
    },
  },
  usage: {
    title: 'See where time and data go',
    message: 'Android asks for your permission first. You can also do this later in Settings.',
    screenTime: { title: 'Screen time and data', description: 'Per app, day by day.' },
    unused: { title: 'Unused apps', description: 'Find the ones that only take up space.' },
    grant: 'Grant usage access',
    granted: 'Usage access is on.',
    stillDenied:
      'Usage access is still off. If the switch was greyed out, open Kitscope’s App info, tap ⋮ and choose “Allow restricted settings”.',
  },
};
