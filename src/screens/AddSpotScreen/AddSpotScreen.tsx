import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {fieldsOf, newSpotSchema} from '@hitoiki/domain';

import {useAddressAt} from '@/api/usePinSurroundings';
import {usePostSpot} from '@/api/useSpotWrites';
import FormScreen from '@/components/forms/FormScreen';
import PinField from '@/components/spotForm/PinField';
import SpotFormFields from '@/components/spotForm/SpotFormFields';
import {useSpotForm} from '@/components/spotForm/useSpotForm';
import {useLocation} from '@/hooks/useLocation';
import type {RouteProps} from '@/navigation/routes';

import DuplicateWarning from './components/DuplicateWarning';

export default function AddSpotScreen({
  route,
  navigation,
}: RouteProps<'AddSpot'>) {
  const {t} = useTranslation();
  const {fix} = useLocation();
  const {lat, lng} = fix ?? route.params.mapCentre;
  const post = usePostSpot();
  const {form, pinField, submit} = useSpotForm({
    initial: {
      name: '',
      type: 'public',
      lat,
      lng,
      address: '',
      hoursText: '',
      entranceNote: '',
      condition: 'unknown',
      conditionNote: '',
      tags: [],
    },
    schema: newSpotSchema,
    device: fix,
    send: values => post.mutate(fieldsOf(values)),
  });

  const addressAtPin = useAddressAt(pinField.pin);
  const filledIn = useRef('');
  useEffect(() => {
    const wasTyped = form.getValues('address') !== filledIn.current;
    if (wasTyped || addressAtPin === undefined) return;
    filledIn.current = addressAtPin;
    form.setValue('address', addressAtPin, {
      shouldValidate: addressAtPin !== '',
    });
  }, [addressAtPin, form]);

  return (
    <FormScreen
      title={t('map.addSpot')}
      submitLabel={t('spotForm.post')}
      isDirty={form.formState.isDirty}
      submission={post}
      onSubmit={submit}
      onSent={spot => navigation.replace('SpotDetail', {spotId: spot.id})}>
      <PinField {...pinField} />
      <SpotFormFields
        control={form.control}
        belowName={
          <DuplicateWarning control={form.control} pin={pinField.pin} />
        }
      />
    </FormScreen>
  );
}
