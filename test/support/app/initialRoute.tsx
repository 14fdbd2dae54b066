import type { RootRoutes } from '@armrest/mobile/src/types/navigation.types';
import * as reactNavigation from '@react-navigation/native';
import type { ComponentProps } from 'react';

const { NavigationContainer } = reactNavigation;

export interface InitialRoute {
  name: keyof RootRoutes;
  params?: object;
}

/** Starts the app on `route`, with no screen below it. Returns a function that removes the stub. */
export function stubInitialRoute(route: InitialRoute): () => void {
  function ContainerWithInitialState(props: ComponentProps<typeof NavigationContainer>) {
    return <NavigationContainer {...props} initialState={{ routes: [route] }} />;
  }
  const spy = jest
    .spyOn(reactNavigation as { NavigationContainer: object }, 'NavigationContainer', 'get')
    .mockReturnValue(ContainerWithInitialState);
  return () => spy.mockRestore();
}
