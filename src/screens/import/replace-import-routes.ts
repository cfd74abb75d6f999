import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { dropRightWhile } from 'es-toolkit';

import type { StackParamList } from '@/navigation/types';

const IMPORT_ROUTE_NAMES: ReadonlySet<string> = new Set<keyof StackParamList>([
  'Import',
  'PasteText',
  'ExtractionReview',
  'GenerationSettings',
]);

/** Builds an action that opens a route in place of the import steps, so that Back skips them. */
export function replaceImportRoutes<Name extends keyof StackParamList>(
  name: Name,
  params: StackParamList[Name],
): (state: NavigationState) => NavigationAction {
  return (state) => {
    const keptRoutes = dropRightWhile(state.routes, (route) => IMPORT_ROUTE_NAMES.has(route.name));
    return CommonActions.reset({
      ...state,
      index: keptRoutes.length,
      routes: [...keptRoutes, { name, params }],
    });
  };
}
