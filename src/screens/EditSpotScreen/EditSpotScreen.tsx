import {useTranslation} from 'react-i18next';

import {changesBetween, editedSpotSchema} from '@hitoiki/domain';

import {useSendEdit} from '@/api/useSpotWrites';
import FormScreen from '@/components/forms/FormScreen';
import NoteField from '@/components/forms/NoteField';
import PinField from '@/components/spotForm/PinField';
import SpotFormFields from '@/components/spotForm/SpotFormFields';
import {useSpotForm} from '@/components/spotForm/useSpotForm';
import {showToast} from '@/modals/showToast';
import type {RouteProps} from '@/navigation/routes';

export default function EditSpotScreen({
  route,
  navigation,
}: RouteProps<'EditSpot'>) {
  const {t} = useTranslation();
  const {spotId, fields, mayEditDirectly} = route.params;
  const edit = useSendEdit(spotId, mayEditDirectly);
  const {form, pinField, submit} = useSpotForm({
    initial: fields,
    schema: editedSpotSchema(fields),
    send(values) {
      const changes = changesBetween(fields, values);
      if (Object.keys(changes).length === 0) showToast(t('spotForm.unchanged'));
      else edit.mutate({changes, note: values.note});
    },
  });

  return (
    <FormScreen
      title={t(mayEditDirectly ? 'spot.edit' : 'spot.suggestEdit')}
      submitLabel={t(mayEditDirectly ? 'form.save' : 'spotForm.suggest')}
      isDirty={form.formState.isDirty}
      submission={edit}
      onSubmit={submit}
      onSent={outcome => {
        showToast(t(`spotForm.${outcome}`));
        navigation.goBack();
      }}>
      <PinField {...pinField} />
      <SpotFormFields control={form.control} />
      {!mayEditDirectly && <NoteField control={form.control} name="note" />}
    </FormScreen>
  );
}
