/** Used in messages in every language. */
const SHARED_CHAT_WORDS = 'ok lol lmao omg btw thx pls xd haha hehe hmm kkk';

const CHAT_WORDS_BY_LANGUAGE: Readonly<Record<string, string>> = {
  bs: 'nzm fkt pozz mzd',
  cs: 'jj njn nn nz mmnt',
  de: 'lg vg glg mfg hdl hdgdl vllt vlt kp ka nix ne nen nem kb bb',
  el: 'τπτ δλδ γτ κτλ μνμ',
  en: `afaik ahh aww awww bc bf bff brb cya dm dms eh ew eww ffs finna fomo fr ftw fwiw fyi gf gg gl gn gtg hbd hbu hmu idc
    idk iirc ik ikr ily imho imo irl istg jk kk lmk mmm nah ngl np npm nvm ofc ohh omw pfft plz ppl prolly rly rn rofl
    smh sry tbf tbh tho tldr tmi tmr tmrw ttyl ty tysm ughh ur wbu wdym welp wfh wya wyd yeet yess yk yw`,
  es: 'q k xq pq tb tmb tqm tkm bn xfa porfa finde ntp dnd bss msj tq',
  fil: 'lng nmn kc dn pde ge aq sge',
  fr: 'mdr ptdr stp svp jsp jpp bcp tkt slt cc dsl pk pq pcq wsh bjr bsr tlm jtm rdv qqn qqch vrm mtn oklm',
  hr: 'nzm fkt pozz mzd',
  hu: 'vki vmi sztem szal lécci nm',
  id: 'yg dgn utk tdk gk ga sdh udh blm bgt tp jg aja wkwk wkwkwk krn sy gw otw',
  it: 'cmq nn xke xché tvb tvtb qlc qnd grz msg',
  ms: 'yg dgn utk tk dh nk sy mcm sbb',
  nl: 'ff idd iig gwn wrm mss sws hvj wss',
  pl: 'nwm zw jj nmzc pzdr wgl cb',
  pt: 'vc vcs tb tbm blz vlw flw obg pq q td tds mto mt rs rsrs kk ne hj msg bjs sdds pfv cmg ctg dps agr',
  ro: 'pt cf bn ms nush dc',
  ru: 'щас спс пж пжл плз норм крч мб хз лол кек ок оч прив чё ахах',
  'sr-Latn': 'nzm fkt pozz mzd',
  sv: 'iaf ngt ngn lr oxå dvs',
  tr: 'slm mrb nbr tmm tşk kib aeo knk',
  uk: 'пж дяк норм спс лол ок',
  vi: 'ko k dc đc j vs mn ae bn ntn cx',
};

export function listChatWords(languageCode: string): ReadonlySet<string> {
  return new Set(`${SHARED_CHAT_WORDS} ${CHAT_WORDS_BY_LANGUAGE[languageCode] ?? ''}`.trim().split(/\s+/));
}
