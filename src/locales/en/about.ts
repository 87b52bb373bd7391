export const about = {
  title: 'About',
  version: 'Version {{version}}',
  sections: { notices: 'Please note', privacy: 'Privacy', credits: 'Credits' },
  notices: {
    unofficial: {
      title: 'An unofficial study aid',
      message:
        'The Color Coordinator exam (カラーコーディネーター検定試験®) is run by the Tokyo Chamber of Commerce and Industry (東京商工会議所). Kasane is not affiliated with or endorsed by it.',
    },
    content: {
      title: 'Written and checked by AI',
      message:
        'AI models wrote and checked the questions, explanations and flashcards. No subject expert has reviewed them, and they are not past exam questions. If something looks wrong, trust the official textbook and send an error report.',
    },
    colors: {
      title: 'Screen colors are approximate',
      message:
        'Colors vary with the display and its settings, and some cannot be shown on a screen at all. Check exact colors against a printed color chart.',
    },
  },
  privacy: {
    device: {
      title: 'On this device',
      message:
        'Your answers, bookmarks and settings are stored here and in your device’s backup. Kasane never asks for your name or email address.',
    },
    sync: {
      title: 'With sync on',
      message:
        'Study records, your daily goal and your exam date are stored in Google Firebase under a random ID, with a hashed ID for each device.',
    },
    reports: {
      title: 'Reports and purchases',
      message:
        'Error reports that you send, and the store receipt for Pro, go to Firebase under the same ID, even with sync off. Crash and diagnostic data goes to Firebase Crashlytics without that ID.',
    },
    ads: {
      title: 'Ads',
      message: 'The only ad is Kasane’s own banner for Pro. Nothing is sent to advertisers.',
    },
    deletion: {
      title: 'Deleting your data',
      message:
        '“Delete cloud data” in Settings removes your synced records, reports and sync account. The record of a Pro purchase is kept.',
    },
  },
  credits: {
    colorNames: {
      title: 'Customary color names',
      message: 'Names and Munsell values from JIS Z 8102, through public transcriptions.',
    },
    pccs: {
      title: 'PCCS hues and tones',
      message: 'Japan Color Research Institute (日本色彩研究所), through public transcriptions.',
    },
    colorimetry: {
      title: 'Color-matching functions and illuminants',
      message: 'CIE data, as tabulated by colour-science. © 2013 Colour Developers, BSD-3-Clause.',
    },
    munsell: {
      title: 'Munsell to sRGB conversion',
      message: 'The munsell package (MPL-2.0), based on the Munsell renotation data.',
    },
    typeface: { title: 'Typeface', message: 'Noto Sans JP, SIL Open Font License 1.1.' },
  },
  privacyPolicy: 'Privacy policy',
  linkFailed: 'Could not open {{url}}',
  licenses: { link: 'Open-source licenses', title: 'Licenses' },
};
