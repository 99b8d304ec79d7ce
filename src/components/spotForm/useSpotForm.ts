import {joiResolver} from '@hookform/resolvers/joi';
import type Joi from 'joi';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {noteSchema, type Position, type SpotFields} from '@hitoiki/domain';

import {useLayoutSize} from '@/hooks/useLayoutSize';
import {visibleBounds} from '@/maps/viewport';
import {showToast} from '@/modals/showToast';
import type {Fix} from '@/services/location';
import type {Camera} from '@/services/map';

import {pinProblem} from './pinProblem';

const PLACING_ZOOM = 17;

export interface SpotFormValues extends SpotFields {
  /** For the moderators, when the form is sent as a suggestion. */
  note: string;
}

interface Options {
  initial: SpotFields;
  schema: Joi.ObjectSchema<SpotFields>;
  /** The device's position, where the pin has to be near it. */
  device?: Fix;
  send(values: SpotFormValues): void;
}

export function useSpotForm({initial, schema, device, send}: Options) {
  const {t} = useTranslation();
  const form = useForm<SpotFormValues>({
    defaultValues: {...initial, note: ''},
    resolver: joiResolver(schema.append<SpotFormValues>({note: noteSchema})),
  });
  const [lat, lng] = useWatch({control: form.control, name: ['lat', 'lng']});
  const pin = {lat, lng};
  const [camera, onCameraSettled] = useState<Camera>({
    centre: pin,
    zoom: PLACING_ZOOM,
  });
  const [size, onLayout] = useLayoutSize();

  const problem = size && pinProblem(pin, visibleBounds(camera, size), device);
  const problemText = problem && t(`spotForm.pinProblem.${problem}`);

  function onPlace(position: Position) {
    form.setValue('lat', position.lat, {shouldDirty: true});
    form.setValue('lng', position.lng, {shouldDirty: true});
  }

  return {
    form,
    pinField: {
      pin,
      camera,
      problem: problemText,
      onPlace,
      onCameraSettled,
      onLayout,
    },
    // The pin may have scrolled out of sight, so its problem is also a toast.
    submit: form.handleSubmit(values =>
      problemText ? showToast(problemText) : send(values),
    ),
  };
}
