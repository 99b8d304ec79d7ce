import Joi from 'joi';

import {
  EVENT_NAMES,
  REPORT_REASONS,
  type ReportInput,
  type SuggestionInput,
  type UsageEvent,
  type UserChanges,
} from './api';
import type {Position} from './geo';
import {
  MAX_EVENTS_PER_REQUEST,
  MAX_LENGTH,
  SIGN_IN_CODE_DIGITS,
} from './limits';
import {
  CONDITIONS,
  hasWhereabouts,
  SPOT_TYPES,
  type SpotChanges,
  type SpotFields,
  type Tag,
  TAGS,
} from './spot';
import {lengthOf} from './text';
import {VOTE_VALUES, type VoteChoice} from './votes';

// With the `u` flag, only a surrogate that lacks its other half matches.
const NUL_OR_LONE_SURROGATE = /[\0\ud800-\udfff]/u;

export function textSchema(limit: number): Joi.StringSchema {
  return Joi.string()
    .trim()
    .custom((text: string, {error}) => {
      if (NUL_OR_LONE_SURROGATE.test(text)) return error('text.characters');
      return lengthOf(text) > limit ? error('string.max', {limit}) : text;
    })
    .messages({
      'text.characters': '{{#label}} must not hold NUL or a lone surrogate',
    });
}

const optionalText = (limit: number) => textSchema(limit).allow('');

export const idSchema = Joi.string()
  .lowercase()
  .pattern(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'UUID');

// Without `unsafe`, joi refuses text with more digits than a double keeps.
export const latitudeSchema = Joi.number().unsafe().min(-90).max(90);
export const longitudeSchema = Joi.number().unsafe().min(-180).max(180);

export const positionSchema = Joi.object<Position>({
  lat: latitudeSchema.required(),
  lng: longitudeSchema.required(),
});

export const spotFieldSchemas = {
  name: textSchema(MAX_LENGTH.name),
  type: Joi.string().valid(...SPOT_TYPES),
  lat: latitudeSchema.strict(),
  lng: longitudeSchema.strict(),
  address: optionalText(MAX_LENGTH.address),
  hoursText: optionalText(MAX_LENGTH.hoursText),
  entranceNote: optionalText(MAX_LENGTH.entranceNote),
  condition: Joi.string().valid(...CONDITIONS),
  conditionNote: optionalText(MAX_LENGTH.conditionNote),
  tags: Joi.array()
    .items(Joi.string().valid(...TAGS))
    .unique()
    .custom((tags: Tag[], {error}) =>
      tags.includes('indoor') && tags.includes('outdoor')
        ? error('tags.opposite')
        : tags,
    )
    .messages({
      'tags.opposite': '{{#label}} cannot hold both indoor and outdoor',
    }),
} satisfies Record<keyof SpotFields, Joi.Schema>;

/** A whole spot that, like an imported one, need not say how to find it. */
export const spotSchema = Joi.object<SpotFields>(spotFieldSchemas)
  .fork(['name', 'type', 'lat', 'lng'], field => field.required())
  .fork(['address', 'hoursText', 'entranceNote', 'conditionNote'], field =>
    field.default(''),
  )
  .fork('condition', field => field.default('unknown'))
  .fork('tags', field => field.default([]));

const NEEDS_WHEREABOUTS = 'one of "address" and "entranceNote" is required';

export const newSpotSchema = spotSchema.keys({
  address: Joi.when('entranceNote', {
    is: '',
    then: textSchema(MAX_LENGTH.address).required().messages({
      'any.required': NEEDS_WHEREABOUTS,
      'string.empty': NEEDS_WHEREABOUTS,
    }),
    otherwise: spotSchema.extract('address'),
  }),
});

/** What a spot must satisfy after an edit: it may not lose its whereabouts. */
export function editedSpotSchema(before: SpotFields) {
  return hasWhereabouts(before) ? newSpotSchema : spotSchema;
}

export const spotChangesSchema =
  Joi.object<SpotChanges>(spotFieldSchemas).min(1);

export const noteSchema = optionalText(MAX_LENGTH.note).default('');

export const suggestionSchema = Joi.object<SuggestionInput>({
  changes: spotChangesSchema.required(),
  note: noteSchema,
});

export const reportSchema = Joi.object<ReportInput>({
  reason: Joi.string()
    .valid(...REPORT_REASONS)
    .required(),
  note: noteSchema,
  commentId: idSchema.allow(null).default(null),
});

export const commentSchema = Joi.object<{text: string}>({
  text: textSchema(MAX_LENGTH.comment).required(),
});

export const voteSchema = Joi.object<{value: VoteChoice}>({
  value: Joi.string()
    .valid(...VOTE_VALUES, 'none')
    .required(),
});

// NFKC, because a Japanese keyboard types letters and digits at full width.
const email = textSchema(MAX_LENGTH.email)
  .normalize('NFKC')
  .email({tlds: false, allowUnicode: false})
  .required();

export const codeRequestSchema = Joi.object<{email: string}>({email});

export const signInSchema = Joi.object<{email: string; code: string}>({
  email,
  code: Joi.string()
    .normalize('NFKC')
    .replace(/\s/g, '')
    .pattern(new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`))
    .message(`{{#label}} must be ${SIGN_IN_CODE_DIGITS} digits`)
    .required(),
});

const timeSchema = Joi.string()
  .isoDate()
  .pattern(/^[12]\d{3}-/, 'four-digit year');

export const userChangesSchema = Joi.object<UserChanges>({
  displayName: textSchema(MAX_LENGTH.displayName),
  analyticsConsent: Joi.boolean().strict(),
  ageNoticeAccepted: Joi.boolean().strict(),
  sessionsCount: Joi.number().strict().integer().min(0).max(1e9),
  reviewPromptedAt: timeSchema.allow(null),
}).min(1);

export const eventsSchema = Joi.object<{events: UsageEvent[]}>({
  events: Joi.array()
    .items({
      name: Joi.string()
        .valid(...EVENT_NAMES)
        .required(),
      at: timeSchema.required(),
    })
    .max(MAX_EVENTS_PER_REQUEST)
    .required(),
});
