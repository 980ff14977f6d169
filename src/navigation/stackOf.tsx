import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

const Stack =
  createNativeStackNavigator<Record<string, { id?: string } | undefined>>();

/** A native stack that starts on the first of its screens. Two things of a kind get a screen each. */
export function stackOf(screens: Record<string, (props: never) => ReactNode>) {
  return function ScreenStack() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen as ComponentType}
            getId={({ params }) => params?.id}
          />
        ))}
      </Stack.Navigator>
    );
  };
}
