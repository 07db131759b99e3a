/** Fixed facts about the phone that the app runs on. */
export interface Phone {
  system: 'ios' | 'android';
  systemVersion: string | null;
  modelName: string | null;
  /** `iPhone14,5` on iOS, `ro.product.model` on Android. */
  modelId: string | null;
  /** In points, with the pixels that each point has. */
  screen: { width: number; height: number; scale: number };
  /** A language tag such as `en-GB`. */
  locale: string;
  temperatureUnit: 'celsius' | 'fahrenheit';
  appVersion: string | null;
}

export function screenLabel({ screen: { width, height, scale } }: Phone): string {
  return `${Math.round(width * scale)} × ${Math.round(height * scale)} px`;
}

export function systemLabel({ system, systemVersion }: Phone): string | null {
  return systemVersion && `${system === 'ios' ? 'iOS' : 'Android'} ${systemVersion}`;
}
