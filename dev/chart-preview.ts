import { Platform } from 'react-native';
import { Path } from 'react-native-svg-charts';

/**
 * The charts' `Path` passes its default animation props on to the SVG element, which React DOM
 * reports as errors. The app animates no chart, so the browser preview drops those defaults.
 */
export function prepareChartPreview(): void {
  if (Platform.OS === 'web') Path.defaultProps = {};
}
