export const TEST_LOGINS = [
  {email: 'one@example.test', displayName: 'Contributor 1'},
  {email: 'two@example.test', displayName: 'Contributor 2'},
  {email: 'three@example.test', displayName: 'Contributor 3'},
  {
    email: 'moderator@example.test',
    displayName: 'Moderator',
    isModerator: true,
  },
];
