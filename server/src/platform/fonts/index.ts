export { loadBundledFont } from './fontFiles';
export {
  drawLine,
  measureLine,
  type LinePosition,
  type LineStyle,
} from './textLine';
