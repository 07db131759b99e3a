import type { DeviceHint } from './device';
import table from './apple-models.json';

export interface AppleModel {
  name: string;
  ids: string[];
  designCapacityMah: number;
  /** Empty where it is not known. */
  ramGb: number[];
  ratedCycles: number;
}

/** The sources of these figures are credited in docs/battery.md. */
const APPLE_MODELS: AppleModel[] = table;

/** More than one where the SIM and eSIM versions share an identifier. */
export function modelsWithId(modelId: string | null): AppleModel[] {
  return APPLE_MODELS.filter((model) => modelId !== null && model.ids.includes(modelId));
}

/** The models that could have written a file: iPhones, surer matches and newer ones first. */
export function modelsLike(hint: DeviceHint): AppleModel[] {
  if (hint.system === 'android') return [];
  if (hint.modelId) return modelsWithId(hint.modelId);

  const isWatch = (model: AppleModel) => model.name.startsWith('Apple Watch');
  const isIpad = (model: AppleModel) => Number(model.name.startsWith('iPad'));
  const hasUnknownRam = (model: AppleModel) => Number(model.ramGb.length === 0);
  const mayHaveItsRam = ({ ramGb }: AppleModel) =>
    hint.ramGb === null || ramGb.length === 0 || ramGb.includes(hint.ramGb);
  return APPLE_MODELS.filter((model) => isWatch(model) === (hint.system === 'watchos'))
    .filter(mayHaveItsRam)
    .reverse()
    .sort((a, b) => isIpad(a) - isIpad(b) || hasUnknownRam(a) - hasUnknownRam(b));
}
