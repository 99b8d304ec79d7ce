import type {ReactNode} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  CONDITIONS,
  MAX_LENGTH,
  SPOT_TYPES,
  TAGS,
  toggleTag,
} from '@hitoiki/domain';

import ChipField from '../forms/ChipField';
import TextField from '../forms/TextField';
import type {SpotFormValues} from './useSpotForm';

type TextName =
  'name' | 'address' | 'entranceNote' | 'hoursText' | 'conditionNote';

interface Props {
  control: Control<SpotFormValues>;
  belowName?: ReactNode;
}

export default function SpotFormFields({control, belowName}: Props) {
  const {t} = useTranslation();
  const type = useController({control, name: 'type'}).field;
  const condition = useController({control, name: 'condition'}).field;
  const tags = useController({control, name: 'tags'}).field;

  const text = (name: TextName) => ({
    control,
    name,
    label: t(`field.${name}`),
    placeholder: t(`spotForm.example.${name}`),
    limit: MAX_LENGTH[name],
  });

  return (
    <>
      <TextField {...text('name')} whenInvalid={t('spotForm.needsName')} />
      {belowName}
      <ChipField
        label={t('field.type')}
        options={SPOT_TYPES}
        labelOf={option => t(`type.${option}`)}
        value={type.value}
        onPress={type.onChange}
      />
      <TextField
        {...text('address')}
        hint={t('spotForm.needsWhereabouts')}
        whenInvalid={t('spotForm.needsWhereabouts')}
      />
      <TextField {...text('entranceNote')} multiline affects="address" />
      <TextField {...text('hoursText')} />
      <ChipField
        label={t('field.condition')}
        options={CONDITIONS}
        labelOf={option => t(`condition.${option}`)}
        value={condition.value}
        onPress={condition.onChange}
      />
      <TextField {...text('conditionNote')} />
      <ChipField
        label={t('field.tags')}
        options={TAGS}
        labelOf={option => t(`tag.${option}`)}
        value={tags.value}
        onPress={tag => tags.onChange(toggleTag(tags.value, tag))}
      />
    </>
  );
}
