import { useNavigation } from '@react-navigation/native';
import { Surface } from 'heroui-native/surface';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundAction } from '@/components/Action';
import { Headline } from '@/components/Type';

export function TabSlab({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <Slab>
      <Headline numberOfLines={1} maxFontSizeMultiplier={1.2} className="flex-1 pl-2 text-3xl">
        {title}
      </Headline>
      <RoundAction
        label="Device Info"
        icon={Smartphone}
        onPress={() => navigation.navigate('DeviceInfo')}
      />
      <RoundAction
        label="Settings"
        icon={Settings}
        onPress={() => navigation.navigate('Settings')}
      />
    </Slab>
  );
}

export function PushedSlab({ title, onBack }: { title: string; onBack(): void }) {
  return (
    <Slab>
      <RoundAction label="Go back" icon={ChevronLeft} onPress={onBack} />
      <Headline numberOfLines={2} className="flex-1 pl-1">
        {title}
      </Headline>
    </Slab>
  );
}

function Slab({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="bg-background">
      <Surface
        className="flex-row items-center gap-2 rounded-t-none pb-3"
        style={{ paddingTop: top + 12 }}
      >
        {children}
      </Surface>
    </View>
  );
}
