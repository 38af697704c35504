export { applyFontStyle, FONT_STYLES, getStyledSuffix, toPlainText, type FontStyle } from './font-styles';
