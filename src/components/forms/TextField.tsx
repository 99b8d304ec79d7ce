import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextInput, type TextInputProps} from 'react-native';
import {match} from 'ts-pattern';

import {lengthOf} from '@hitoiki/domain';

import {classes} from '@/theme/classes';
import {colors} from '@/theme/tokens';

import Field from './Field';

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** The schema's limit. `maxLength` would miscount, and cut an IME short. */
  limit?: number;
  /** What to say when the text is missing or malformed. */
  whenInvalid?: string;
  /** Another field whose rule depends on this one. */
  affects?: FieldPath<Values>;
}

export default function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  limit,
  whenInvalid,
  affects,
  ...input
}: Props<Values>) {
  const {t} = useTranslation();
  const {
    field: {ref, value, onChange, onBlur},
    fieldState: {error},
  } = useController({control, name, rules: {deps: affects}});

  const problem = match(error?.type)
    .with(undefined, () => undefined)
    .with('server', () => error?.message)
    .with('string.max', () =>
      t('form.tooLong', {limit, length: lengthOf(value)}),
    )
    .with('text.characters', () => t('form.badCharacters'))
    .otherwise(() => whenInvalid);

  return (
    <Field label={label} hint={hint} problem={problem}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholderTextColor={colors.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={classes(
          'rounded-control border px-3 py-2.5 font-regular text-strong',
          // A line height pushes the text of a one-line field off centre on iOS.
          input.multiline ? 'min-h-24 text-16' : 'min-h-12 [font-size:1rem]',
          problem ? 'border-warning' : 'border-control',
        )}
        {...input}
      />
    </Field>
  );
}
