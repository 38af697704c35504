import common from './common.json';
import keyboard from './keyboard.json';
import expressions from './expressions.json';
import animation from './animation.json';

export const keyboardNamespaces = { common, keyboard, expressions, animation };
