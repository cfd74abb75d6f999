import { Platform } from 'react-native';

const CHART_PATH_PROPS = new Set<unknown>(['animate', 'animationDuration', 'renderPlaceholder']);

/**
 * react-native-svg-charts passes three props of its own on to every SVG path. A phone ignores them,
 * but React DOM logs each as an error, whose overlay would cover the preview.
 */
export function ignoreChartPropErrors(): void {
  if (Platform.OS !== 'web') return;
  const logError = console.error;
  console.error = (...logArguments: unknown[]) => {
    if (!logArguments.some((value) => CHART_PATH_PROPS.has(value))) logError(...logArguments);
  };
}
