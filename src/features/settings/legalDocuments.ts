import { OFFLINE_LIMIT_DAYS } from '@/domain/entitlement';

export type LegalDocument = {
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
};

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy Policy',
  summary: 'We collect nothing about you. Loopling has no account, no adverts and no analytics.',
  sections: [
    {
      heading: 'What stays on this phone',
      body: 'Your progress, answers, programs, settings, downloaded videos and subscription status are stored on this phone and never sent to us. Your code runs on this phone too. On an iPhone or iPad, your own device backup may include this data. On Android it is left out of cloud backups.',
    },
    {
      heading: 'The store',
      body: 'Loopling asks the App Store or Google Play for prices, and checks with it whether you have a subscription. Apple or Google handles any payment under its own privacy policy. The app never sees your name or payment details.',
    },
    {
      heading: 'Videos',
      body: 'When you open the video list, or play or download a video, the app contacts the server that holds the videos. Like any website, that server sees your internet address and which file was requested. Loopling sends it nothing else about you.',
    },
    {
      heading: 'Children',
      body: 'Loopling is made for children and asks for no personal details. A question for a parent comes before every purchase and every link that leaves the app.',
    },
    {
      heading: 'Deleting your data',
      body: 'Reset progress, in Settings, deletes your learning record. Removing the app deletes everything it stored on this phone. We hold no copy.',
    },
    {
      heading: 'Questions',
      body: 'Use the support contact on Loopling’s page in the App Store or Google Play.',
    },
  ],
};

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of Use',
  summary: 'Loopling is free to install. Premium is an optional subscription, bought by an adult.',
  sections: [
    {
      heading: 'Using Loopling',
      body: 'You may use the app and its lessons, papers and videos for your own learning. Please don’t resell or republish them. The programs you write are yours. Your store’s standard terms for apps also apply: on the App Store, that is Apple’s Licensed Application End User Licence Agreement.',
    },
    {
      heading: 'Payment and renewal',
      body: 'The price and period are shown before you buy. Your store account is charged when you confirm, or when a free trial ends. The subscription then renews automatically for the same period until you cancel. The store decides who can have a trial, and tells you before a price rises.',
    },
    {
      heading: 'Cancelling and refunds',
      body: 'Cancel in your store account at least 24 hours before the next payment. Manage subscription, in Settings, takes you there. Premium lasts until the end of the period you paid for. Removing the app does not cancel it. Ask Apple or Google about refunds.',
    },
    {
      heading: 'Offline and on other devices',
      body: `Premium works for ${OFFLINE_LIMIT_DAYS} days without a connection. After that, connect once so the store can confirm it. Restore brings it to another device on the same store account, but not between the App Store and Google Play.`,
    },
    {
      heading: 'GESP',
      body: 'GESP is run by the China Computer Federation (CCF). Loopling is not affiliated with CCF or endorsed by it. Our practice papers are original, and are not past papers. A score here does not guarantee an exam result.',
    },
    {
      heading: 'Limits',
      body: 'The practice runner supports a teaching subset of C++, so a full compiler may behave differently. We work to keep the app correct but can’t promise that it has no mistakes. Nothing here takes away your rights under consumer law.',
    },
  ],
};
