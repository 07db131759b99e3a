/** Why a file was not imported: a headline, then the likely cause and what to do about it. */
export interface Refusal {
  kind: 'refused';
  message: string;
  cause: string;
}

export function refusal(message: string, cause: string): Refusal {
  return { kind: 'refused', message, cause };
}

export function noBatteryData(cause: string): Refusal {
  return refusal('No battery data found in this file.', cause);
}
