export const colors = {
  page: '#F8F1E5',
  paper: '#FFFFFF',
  sand: '#F6E7CC',
  gold: '#FFCF71',
  bar: '#7B542F',
  action: '#FF9D00',
  selected: '#805414',
  ink: '#5E4024',
  inkSoft: '#765636',
  inkLink: '#805414',
  inkInverse: '#FFFFFF',
  inkInverseSoft: '#FFCF71',
  outline: '#A47A50',
  mark: '#B6771D',
  rule: '#D9C2A0',
  goodInk: '#1E6A3B',
  goodWash: '#E8F6ED',
  goodEdge: '#B7D8C1',
  goodSolid: '#11803A',
  cautionInk: '#7D550F',
  cautionWash: '#FFF3D9',
  cautionEdge: '#E5C98F',
  badInk: '#9B2F45',
  badWash: '#FCEAF0',
  badEdge: '#E3B7C1',
  badSolid: '#A53A49',
  noteInk: '#2E567E',
  noteWash: '#EDF3FB',
  noteEdge: '#C8D8EB',
  shade: 'rgba(168, 119, 58, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

// `ink` is a token's name, as text and icons take it; `wash` and `edge` are values for styles.
const tone = (name) => ({ ink: `${name}Ink`, wash: colors[`${name}Wash`], edge: colors[`${name}Edge`] });

export const tones = {
  good: tone('good'),
  caution: tone('caution'),
  bad: tone('bad'),
  note: tone('note'),
  plain: { ink: 'ink', wash: colors.page, edge: colors.rule },
};
