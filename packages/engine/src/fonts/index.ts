export {
  applyFontStyle,
  FONT_STYLES,
  getStyledSuffix,
  isFontStyle,
  toPlainText,
  type FontStyle,
} from './font-styles';
