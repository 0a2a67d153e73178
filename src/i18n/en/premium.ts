export const premium = {
  name: 'Premium',
  themes: {
    emerald: 'Emerald',
    violet: 'Violet',
    blue: 'Blue',
    pink: 'Pink',
    orange: 'Orange',
    teal: 'Teal',
    indigo: 'Indigo',
    brown: 'Brown',
  },
  lockedTheme: '{{name}}, locked',
  hero: {
    title: 'Room for every question',
    message: 'No daily limit, richer answers and pictures.',
  },
  comparison: {
    title: 'Compare plans',
    free: 'Free',
    unlimited: 'No limit',
    included: 'Included',
    notIncluded: 'Not included',
    freeValue: 'Free: {{value}}',
    premiumValue: 'Premium: {{value}}',
    rowLabel: '{{feature}}. Free: {{free}}. Premium: {{premium}}.',
    features: {
      messages: 'Messages a day',
      threads: 'Chats',
      model: 'Stronger AI model',
      pictures: 'Pictures in replies',
      photos: 'Ask with a photo',
      themes: 'Bubble colors',
      safety: 'Safety checks, no ads',
    },
    welcomeWeek: 'The free plan has {{limit}} messages a day during the first week.',
  },
  plans: {
    monthly: {
      name: 'Monthly',
      period: 'a month',
      renewal: '{{price}} a month. Renews until you cancel.',
    },
    yearly: {
      name: 'Yearly',
      period: 'a year',
      renewal: '{{price}} a year. Renews until you cancel.',
    },
  },
  saving: 'Save {{percent}}%',
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  restoreShort: 'Restore',
  manage: 'Manage subscription',
  privacy: 'Privacy',
  termsOfUse: 'Terms of Use',
  terms:
    'Your store account is charged when you confirm. The subscription renews automatically at the same price unless you cancel at least 24 hours before the period ends. Cancel any time in your store’s subscription settings.',
  downgrade:
    'If Premium ends, nothing is deleted. The {{limit}} most recent chats stay open and the others become read-only.',
  subscribed: {
    title: 'You have Premium',
    purchasedTitle: 'Welcome to Premium!',
    message: 'Thank you for supporting an app without ads.',
    periodEnd: 'Renews or ends on {{date}}',
  },
  notices: {
    offline: {
      title: 'You’re offline',
      message: 'Connect to the internet to see prices, subscribe or restore.',
    },
    unreachable: {
      title: 'Can’t reach the store',
      message: 'Check that this device is signed in to its app store, then try again.',
    },
    success: {
      title: 'Purchase complete',
      message: 'Premium turns on as soon as the store confirms it.',
    },
    pending: {
      title: 'Waiting for approval',
      message: 'Premium turns on by itself once the purchase is approved or paid.',
    },
    cancelled: {
      title: 'Purchase canceled',
      message: 'You weren’t charged.',
    },
    error: {
      title: 'The purchase didn’t go through',
      message: 'Try again. If you were charged, tap Restore.',
    },
    nothingToRestore: {
      title: 'No subscription found',
      message: 'Check that this device uses the store account that bought Premium.',
    },
  },
};
