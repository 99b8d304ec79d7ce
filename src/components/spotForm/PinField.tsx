import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, View} from 'react-native';

import type {Position} from '@hitoiki/domain';

import type {Camera} from '@/services/map';
import {useServices} from '@/services/useServices';

import Field from '../forms/Field';

interface Props {
  pin: Position;
  camera: Camera;
  problem: string | undefined;
  onPlace(pin: Position): void;
  onCameraSettled(camera: Camera): void;
  onLayout(event: LayoutChangeEvent): void;
}

export default function PinField({
  pin,
  camera,
  problem,
  onPlace,
  onCameraSettled,
  onLayout,
}: Props) {
  const {t} = useTranslation();
  const {MapView} = useServices();
  return (
    <Field
      label={t('field.position')}
      hint={t('spotForm.pinHint')}
      problem={problem}>
      <View
        className="h-[220px] overflow-hidden rounded-card bg-fill"
        onLayout={onLayout}>
        <MapView
          initialCamera={camera}
          markers={[
            {
              ...pin,
              id: 'draft',
              picture: 'draft',
              label: t('spotForm.pin'),
              layer: 1,
              isDraggable: true,
            },
          ]}
          onCameraSettled={onCameraSettled}
          onGroundPress={onPlace}
          onMarkerDrop={onPlace}
        />
      </View>
    </Field>
  );
}
