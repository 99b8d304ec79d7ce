// Gradle and Xcode run this before each build, because react-native-config
// builds in whatever .env holds, and carries on when there is none.
import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';

import Joi from 'joi';

const [platform, configuration] = process.argv.slice(2);
const isRelease = configuration !== 'Debug';
const file = process.env.ENVFILE || '.env';

const neededIf = (isNeeded: boolean, rule = Joi.string()) =>
  rule.empty('').presence(isNeeded ? 'required' : 'optional');

const settings = Joi.object({
  API_URL: Joi.string()
    .uri({scheme: isRelease ? 'https' : ['http', 'https']})
    .required(),
  GOOGLE_MAPS_ANDROID_KEY: neededIf(platform === 'android'),
  GOOGLE_MAPS_IOS_KEY: neededIf(platform === 'ios'),
  PLAY_STORE_ID: neededIf(isRelease && platform === 'android'),
  APP_STORE_ID: neededIf(
    isRelease && platform === 'ios',
    Joi.string().pattern(/^\d+$/, 'digits'),
  ),
  CONTACT_EMAIL: neededIf(isRelease, Joi.string().email({tlds: false})),
}).messages({
  'object.unknown':
    '{#label} is not a setting of the app, and would be readable by anyone who has the app',
});

function findProblems(): string[] {
  if (!existsSync(file)) {
    return ['not found, so the app has no API_URL. Copy .env.example to it'];
  }
  const {error} = settings.validate(parseEnv(readFileSync(file, 'utf8')), {
    abortEarly: false,
  });
  return error?.details.map(detail => detail.message) ?? [];
}

for (const problem of findProblems()) {
  // Xcode lists the lines that begin like this.
  console.error(`error: ${file}: ${problem}.`);
  process.exitCode = 1;
}
