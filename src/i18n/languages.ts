const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_CHOICES = ['device', ...LANGUAGES] as const;
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

const isSpoken = (code: string): code is Language =>
  LANGUAGES.some(language => language === code);

export function languageFor(
  choice: LanguageChoice,
  deviceLanguages: string[],
): Language {
  return choice === 'device'
    ? (deviceLanguages.find(isSpoken) ?? 'en')
    : choice;
}
