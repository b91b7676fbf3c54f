export const MODERATOR_LOGIN = 'marta';

export const getSampleEmail = (login: string) => `${login}@platazo.test`;

export const SAMPLE_LOGINS = [
  { email: getSampleEmail('lucia'), description: 'member with reviews, lists and a Podium' },
  { email: getSampleEmail('nuevo'), description: 'new member' },
  { email: getSampleEmail(MODERATOR_LOGIN), description: 'moderator' },
];
