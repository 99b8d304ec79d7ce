import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {MAX_LENGTH} from '@hitoiki/domain';

import TextField from './TextField';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** The optional note to the moderators. */
export default function NoteField<Values extends FieldValues>(
  field: Props<Values>,
) {
  const {t} = useTranslation();
  return (
    <TextField
      {...field}
      label={t('form.note')}
      limit={MAX_LENGTH.note}
      multiline
    />
  );
}
