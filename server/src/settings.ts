import dotenv from 'dotenv';
import Joi from 'joi';

import {SETTINGS_FILE} from './paths';

interface AdminSettings {
  DATABASE_URL: string;
}

interface ServerSettings extends AdminSettings {
  SMTP_URL: string;
  MAIL_FROM: string;
  TRUST_PROXY: number;
  PORT: number;
  HOST?: string;
  GEOCODER_URL?: string;
  LOG_LEVEL: string;
}

const address = (...scheme: string[]) =>
  Joi.string().trim().empty('').uri({scheme});

const DATABASE_URL = address('postgres', 'postgresql').required();

export const adminSettings = Joi.object<AdminSettings>({DATABASE_URL});

export const serverSettings = Joi.object<ServerSettings>({
  DATABASE_URL,
  SMTP_URL: address('smtp', 'smtps').required(),
  MAIL_FROM: Joi.string()
    .pattern(/\S@\S/)
    .message('{{#label}} must hold an e-mail address')
    .required(),
  TRUST_PROXY: Joi.number().integer().min(0).required(),
  PORT: Joi.number().empty('').port().default(3000),
  HOST: Joi.string().empty('').hostname(),
  GEOCODER_URL: address('http', 'https'),
  LOG_LEVEL: Joi.string()
    .empty('')
    .valid('trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent')
    .default('info'),
});

export function readSettings<Settings>(
  schema: Joi.ObjectSchema<Settings>,
): Settings {
  dotenv.config({path: SETTINGS_FILE});
  const result = schema.validate(
    {...process.env},
    {abortEarly: false, stripUnknown: true},
  );
  if (result.error) {
    throw new Error(
      `Check the environment or server/.env: ${result.error.message}.`,
    );
  }
  return result.value;
}
