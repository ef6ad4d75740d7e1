import { DefaultTheme, type DocumentTitleOptions, type Theme } from '@react-navigation/native';
import { colors } from '../config/theme';

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

const documentTitle: DocumentTitleOptions = {
  formatter: options => (options?.title ? `${options.title} · Triplicate` : 'Triplicate'),
};

/** The props that the signed-in and signed-out NavigationContainer share. */
export const containerProps = { theme, documentTitle };
