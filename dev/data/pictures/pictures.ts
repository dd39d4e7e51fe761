import { cableTray, flange, markedFlange, panel, pump } from './plantScenes';
import { signatureA, signatureB, signatureC, signatureD } from './signatures';
import { crack, frame, rebar, trench } from './structureScenes';

export const SCENES = {
  flange,
  pump,
  panel,
  cableTray,
  frame,
  rebar,
  crack,
  trench,
};
export const SIGNATURES = [signatureA, signatureC, signatureB, signatureD];
/** The marked version of `SCENES.flange`. */
export const MARKED_FLANGE = markedFlange;

export type SceneName = keyof typeof SCENES;
