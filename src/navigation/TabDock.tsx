import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { Surface } from 'heroui-native/surface';
import { Pressable, View } from 'react-native';
import { Caption } from '@/components/Type';

export function TabDock({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View className="bg-background">
      <Surface
        role="tablist"
        className="flex-row rounded-b-none px-1 pt-0"
        style={{ paddingBottom: insets.bottom }}
      >
        {state.routes.map(({ key, name }, index) => {
          const focused = index === state.index;
          return (
            <Pressable
              key={key}
              role="tab"
              aria-selected={focused}
              onPress={() => navigation.navigate(name)}
              className="min-h-19 flex-1 items-center justify-center gap-0.5 active:opacity-60"
            >
              {descriptors[key]?.options.tabBarIcon?.({ focused, color: '', size: 28 })}
              <Caption
                allowFontScaling={false}
                className={clsx('text-xs', focused && 'font-medium text-foreground')}
              >
                {name}
              </Caption>
            </Pressable>
          );
        })}
      </Surface>
    </View>
  );
}
