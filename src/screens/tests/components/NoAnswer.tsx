import { Warning } from '@/components/Warning';

export function NoAnswer() {
  return (
    <Warning>
      The system did not start this test. End any call and try again. If it keeps happening, the
      part may be faulty.
    </Warning>
  );
}
