export const ARRANGEMENTS = ['qwerty', 'azerty', 'qwertz', 'dvorak', 'colemak'] as const;

export type Arrangement = (typeof ARRANGEMENTS)[number];

export const ARRANGEMENT_ROWS: Readonly<Record<Arrangement, readonly string[]>> = {
  qwerty: ['q w e r t y u i o p', 'a s d f g h j k l', 'z x c v b n m'],
  azerty: ['a z e r t y u i o p', 'q s d f g h j k l m', "w x c v b n '"],
  qwertz: ['q w e r t z u i o p', 'a s d f g h j k l', 'y x c v b n m'],
  dvorak: ["' , . p y f g c r l", 'a o e u i d h t n s', 'q j k x b m w v z'],
  colemak: ['q w f p g j l u y', 'a r s t d h n e i o', 'z x c v b k m'],
};
