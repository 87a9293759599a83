export const aboutCopy = {
  headerTitle: 'About Curlprint',
  title: 'On your side',
  emphasis: 'your',
  message: 'Curlprint is an independent platform for textured hair.',
  independenceTitle: 'Independent',
  formula: {
    title: 'No brand can buy a score',
    subtitle: 'One open formula scores every product, from its ingredients and your profile.',
  },
  noSales: {
    title: 'Nothing is sold here',
    subtitle: 'No ads, no sponsored picks and no affiliate links.',
  },
  privacyTitle: 'Your privacy',
  privateData: {
    title: 'Private to you',
    subtitle:
      'Your email, hair profile, favorites, routines and progress photos. Not even our editors can see them.',
  },
  publicData: {
    title: 'Public when you review',
    subtitle:
      'Your display name, review and its photos. Your curl pattern and porosity show only if you turn that on.',
  },
  submissions: {
    title: 'Shared when you submit',
    subtitle:
      'Editors see the product and its photos. Once approved, it joins the catalog with its front photo.',
  },
  labelPhotos: {
    title: 'Labels you photograph',
    subtitle: 'Our own server reads the text, and keeps the photo only if you submit it.',
  },
  crashReports: {
    title: 'Crash reports',
    subtitle:
      'They go to Sentry with your account ID and technical details. Never your photos, profile or anything you type.',
  },
  ownership: {
    title: 'Yours to take or delete',
    subtitle: 'Download everything, or delete your account, from the Me tab at any time.',
  },
  contactTitle: 'Talk to us',
  disclaimer: 'Scores are guidance for hair care. They aren’t medical advice or an allergy check.',
};

export const supportCopy = {
  contact: 'Contact support',
  formatNoMailApp: (email: string) => `We couldn’t open your mail app. Write to ${email}.`,
};
