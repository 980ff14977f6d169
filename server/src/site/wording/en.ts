export const en = {
  appName: 'Himma',
  openInApp: 'Open in Himma',
  callTeam: 'Call the team:',
  missing: 'This page is not available.',
  paymentReturn: 'Go back to Himma to see the result of your payment.',
  case: {
    open: '{{raised}} raised of {{target}}',
    funded: 'This case is funded. It raised {{raised}}',
    closed: 'This case is closed. It raised {{raised}}',
  },
  blood: {
    title: 'A patient needs {{type}} blood',
    open: 'Units donated: {{received}} of {{needed}}. Needed by {{day}}.',
    overTitle: 'This need for {{type}} blood is over',
    over: 'No more donors are needed. Thank you, and please stop passing it on.',
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'What we keep',
        text: 'Your phone number, name and language, and your gifts and volunteering. If you give them: your blood type, governorate, last blood donation and the address for a cash pick-up. If you publish: your texts and photos. To send notifications, a token for your phone.',
      },
      {
        heading: 'What we never keep',
        text: "Your card details, which go only to the payment service's own page. We remove the location and other hidden data from every photo. Himma has no advertising and no tracking.",
      },
      {
        heading: 'Who sees it',
        text: 'Our team sees your name, number and address in order to arrange pick-ups and appointments. Posters see totals, never who gave. Anyone with a link can see an approved case. A shared blood request does not say who the patient is.',
      },
      {
        heading: 'Who else is involved',
        text: 'A messaging service gets your number to send your sign-in code. The payment service gets the amount of a card gift. A push service may carry our notifications. We sell nothing about you.',
      },
      {
        heading: 'How long',
        text: 'Until you delete your account, which you can do at any time under Account. Amounts then stay in our books without your name. Everything is encrypted on its way to us.',
      },
    ],
  },
  deletion: {
    title: 'Delete your account',
    sections: [
      {
        heading: 'How',
        text: 'Open Himma, go to Account and choose Delete account. It takes effect at once. If you cannot use the app, call the team from the number that you signed in with, and we will delete it for you.',
      },
      {
        heading: 'What goes',
        text: "Your name, phone number, addresses, blood type, notes and notifications. Open pick-ups and volunteering are cancelled, and what you published is closed. An individual poster's name and photos are removed.",
      },
      {
        heading: 'What stays',
        text: "The amounts and dates of your gifts, as accounting records that no longer name you. An organization's name and cases. The team keeps the text of an individual's case until its money is delivered.",
      },
    ],
  },
};
