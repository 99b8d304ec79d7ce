const age = 'Smoking under age 20 is prohibited.';
const manners =
  'Follow local signs, facility rules and ordinances, and be courteous to others.';
const change =
  'Listed information may differ from the current situation on site.';

export const notices = {
  firstLaunch: {
    tagline:
      'Find places where smoking is permitted, checked by people in the last 60 days.',
    ageTitle: 'For ages 20 and over',
    age,
    mannersTitle: 'Follow the rules on site',
    manners,
    changeTitle: 'Things change',
    change,
    analyticsHint: 'Optional. You can change this in Settings.',
    agree: 'Agree',
  },
  notice: {
    rules: {
      title: 'Age and rules',
      paragraphs: [
        age,
        manners,
        'Hitoiki helps adults keep to the places where smoking is permitted. It does not encourage smoking.',
      ],
    },
    accuracy: {
      title: 'Accuracy',
      paragraphs: [
        change,
        'Only votes from the last 60 days count. With three or more, a spot is “Recently reported usable” when at least 70% say usable, and shows “Many not-usable reports” when 30% or fewer do. Any other spot “Needs checking”.',
        'Where the app and a sign on site disagree, the sign is right.',
      ],
    },
    terms: {
      title: 'Terms of use',
      paragraphs: [
        'You must be 20 or older to use Hitoiki.',
        'Vote and post only about what you saw yourself, from one account. False, abusive or unlawful content, advertising and other people’s personal details are not tolerated.',
        'You allow us to show and to correct what you post, also after your account is deleted. We may hide content and suspend accounts that break these terms.',
        'The information comes from users and public lists, and we cannot promise that it is right. Keeping to the law and to the rules on site is your responsibility.',
      ],
    },
    privacy: {
      title: 'Privacy',
      paragraphs: [
        'Your location is used on your device to show distances. A search sends our server the area searched, which may be centred on you, and placing a pin sends its position to find the address. Neither is stored or logged. The map is drawn by Google Maps, under Google’s privacy policy.',
        'With an account, we store your e-mail address, display name, votes, favourites and what you post, and also your analytics choice, your acceptance of the age notice, how many times you have used the app and when it asked for a review. To limit abuse, a hash of your network address is kept for about a day after you ask for a code.',
        'Other users see your display name on your comments, and moderators also on your suggestions and reports. Nobody is shown who voted on or posted a spot.',
        'Analytics are off until you turn them on. They hold only the name of a feature and the time, and are kept for 90 days.',
        'You can delete your account from the Account tab, or by writing to {{email}}. Your spots, comments, suggestions and reports then stay without your name.',
      ],
    },
    contact: {
      title: 'Contact',
      paragraphs: [
        'To correct a spot, use “Suggest edit” or “Report” on its page.',
        'For anything else, including having your own premises removed, write to {{email}}.',
      ],
      write: 'Write an e-mail',
    },
    licences: {
      title: 'Licences',
      paragraphs: [
        'Spots that come from a public list credit it on their page. OpenStreetMap data, which also supplies looked-up addresses, is © OpenStreetMap contributors, under the Open Database Licence.',
        'Hitoiki is built with the typeface and the open-source libraries below.',
      ],
    },
  },
};
