import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useServices } from '@/state/hooks';

const EVERY_PHONE = {
  'Calls and ports': 'Make a call with your own SIM, and charge it with your own cable.',
};

const WHERE_TO_LOOK = {
  ios: {
    'Activation lock':
      'Settings › the owner’s name › Find My. Have the seller sign out and erase the phone in front of you.',
    'Carrier lock': 'Settings › General › About. It should say “No SIM restrictions”.',
    'Face ID or Touch ID': 'Settings › Face ID & Passcode. Set it up, and unlock with it.',
    'Parts history':
      'Settings › General › About › Parts and Service History, shown after a repair.',
    ...EVERY_PHONE,
  },
  android: {
    'Activation lock':
      'Settings › Accounts. Have the seller remove every account before resetting the phone.',
    'Carrier lock': 'Put in a SIM from another carrier, and see that it finds a network.',
    'Face or fingerprint unlock': 'Settings › Security. Set it up, and unlock with it.',
    'Parts history': 'Ask for repair receipts, and look for gaps and worn screws.',
    ...EVERY_PHONE,
  },
};

export function BeforeYouBuySheet({ onClose }: { onClose(): void }) {
  const { phone } = useServices();
  return (
    <Sheet
      title="Before you buy"
      description="These tests do not cover the following."
      onClose={onClose}
    >
      <Group isInset>
        {Object.entries(WHERE_TO_LOOK[phone.system]).map(([title, where]) => (
          <Row key={title} title={title} description={where} />
        ))}
      </Group>
    </Sheet>
  );
}
