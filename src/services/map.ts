import type {ComponentType, Ref} from 'react';

import type {Position} from '@hitoiki/domain';

import type {PinName} from '@/assets/pins';

/** North is up. At zoom z, the world is 256 × 2^z points wide. */
export interface Camera {
  centre: Position;
  zoom: number;
}

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 20;

/** A picture centred on a position. Flat, so that it compares cheaply. */
export interface MapMarker extends Position {
  id: string;
  picture: PinName;
  /** What a screen reader says. */
  label: string;
  /** Higher is on top. */
  layer: number;
  isDraggable?: boolean;
}

export interface MapHandle {
  moveTo(camera: Camera): void;
}

/** A map that only draws and reports. Every decision is made above it. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: Camera;
  markers: MapMarker[];
  /** After any move, the person's or `moveTo`'s, and maybe more than once. */
  onCameraSettled(camera: Camera): void;
  /** A tap on the ground, never one on a marker. */
  onGroundPress(position: Position): void;
  onMarkerPress?(id: string): void;
  onMarkerDrop?(position: Position): void;
}

/** Fills its parent, and keeps its centre when that is resized. */
export type MapView = ComponentType<MapViewProps>;
