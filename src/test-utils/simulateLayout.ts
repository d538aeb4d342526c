// Jest has no layout engine, and a list shows no row until it has measured it.
import { ScrollView, View } from 'react-native';

const WIDTH = 390;
const SCROLL_VIEW_HEIGHT = 900;
const VIEW_HEIGHT = 40;

function createMeasure(height: number): View['measure'] {
  return callback => callback(0, 0, WIDTH, height, 0, 0);
}

View.prototype.measure = createMeasure(VIEW_HEIGHT);
Object.assign(ScrollView.prototype, { measure: createMeasure(SCROLL_VIEW_HEIGHT) });
// Legend List measures in layout effects where this global of the New Architecture exists.
Object.assign(globalThis, { nativeFabricUIManager: {} });
