export default {
  en: {
    title: 'Get your photos',
    back: 'Back',
    qrCode: 'QR code',
    scanTitle: 'Scan with your phone',
    scanHint: 'Point your camera at the code. No app needed.',
    consent: '{{businessName}} may keep my details and send me news and offers.',
    send: 'Send',
    sendAnother: 'Send to someone else',
    sent: 'On its way!',
    queued: 'Saved! We’ll send it as soon as we can.',
    failed: 'That didn’t go through. Please try again.',
    email: {
      tab: 'Email',
      label: 'Your email',
      invalid: 'Check that email, like name@example.com.',
    },
    sms: {
      tab: 'Text',
      label: 'Your mobile number',
      invalid: 'Check that number. From abroad, start with +.',
      message: 'Your photos from {{title}}: {{url}}',
    },
    nearby: {
      tab: 'Nearby',
      hint: 'Turn on AirDrop or Quick Share on your phone, then pick it from the list.',
      send: 'Send to my phone',
    },
  },
};
