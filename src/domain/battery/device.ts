import type { DesignSource } from './record';

export interface Device {
  id: string;
  name: string;
  isThisPhone: boolean;
  designCapacityMah: number;
  designSource: DesignSource;
  /** The cycles after which the maker still expects 80% health, where that is known. */
  ratedCycles: number | null;
}

/** What a file tells about the device that wrote it. None of it identifies a unit or a person. */
export interface DeviceHint {
  /** `ios` covers iPhone and iPad, whose logs look the same. */
  system: 'ios' | 'watchos' | 'android';
  /** Equal for files of one kind from devices that the files cannot tell apart. */
  signature: string;
  /** `iPhone14,5` on iOS, `ro.product.model` on Android. */
  modelId: string | null;
  modelName: string | null;
  ramGb: number | null;
}
