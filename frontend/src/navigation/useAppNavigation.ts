import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { StackParams, TabParams } from './routes';

type RouteArguments<Name extends keyof StackParams> = undefined extends StackParams[Name]
  ? [name: Name]
  : [name: Name, params: StackParams[Name]];

/** Typed navigation that works the same from stack pages, tab pages and overlays. */
export function useAppNavigation() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openPage: <Name extends keyof StackParams>(...[name, params]: RouteArguments<Name>) => {
        // The first push takes the focus, so a double tap opens one page.
        if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
      },
      openTab: (screen: keyof TabParams) => navigation.dispatch(StackActions.popTo('Tabs', { screen })),
      goBack: () => navigation.goBack(),
    }),
    [navigation],
  );
}
