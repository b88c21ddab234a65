import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useColors } from '../../components/ui/theme';

export function useNavigationTheme(): Theme {
  const dark = useColorScheme() === 'dark';
  const { ground, ink } = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: ground, card: ground, text: ink },
    }),
    [dark, ground, ink],
  );
}
