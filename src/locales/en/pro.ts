export const pro = {
  title: 'Kasane Pro',
  tagline: 'Study as much as you like.',
  purchased: {
    title: 'You have Pro',
    tagline: 'Thank you. Everything is open.',
    action: 'Keep studying',
  },
  benefits: {
    content: {
      title: 'All questions and cards',
      detail: 'Free: {{question}} questions and {{card}} cards a day',
    },
    mockExams: { title: 'Unlimited mock exams', detail: 'Free: one every {{days}} days' },
    noAds: { title: 'No ads', detail: 'On all your devices' },
  },
  priceLoading: 'Loading the price',
  terms: 'One payment. No subscription.',
  buy: 'Buy for {{price}}',
  buyWithoutPrice: 'Buy',
  retry: 'Try again',
  restore: 'Restore purchase',
  notices: {
    priceUnavailable: {
      title: 'The store isn’t available',
      message: 'Check your connection and that you are signed in to the store.',
    },
    awaitingApproval: {
      title: 'Waiting for approval',
      message: 'Pro starts as soon as the payment is approved. You can keep studying.',
    },
    unverified: {
      title: 'Confirming your purchase',
      message: 'Pro starts once we can reach the server. You won’t be charged again.',
    },
    refused: {
      title: 'The store declined',
      message: 'Check your payment details in the store, then try again.',
    },
    timedOut: {
      title: 'The store didn’t respond',
      message: 'Try again. You won’t be charged twice.',
    },
    notOwned: {
      title: 'Nothing to restore',
      message: 'This store account has no Pro purchase. Check which account you bought it with.',
    },
    rejected: {
      title: 'We couldn’t confirm the purchase',
      message: 'It may have been refunded. If you were charged, try Restore purchase.',
    },
  },
  ad: { tag: 'Ad', message: 'No limits, no ads. Pay once.' },
};
