import type {Kind} from '@domain/items/item';

export const NAVY = '#010062';
export const LIME = '#C7FF70';

const WHITE = '#FFFFFF';

const light = {
  background: '#F5F5FA',
  card: WHITE,
  divider: '#E2E2EE',
  text: '#22223B',
  muted: '#62627A',
  link: NAVY,
  brand: NAVY,
  onBrand: WHITE,
  mutedOnBrand: '#C3C3EA',
  raisedOnBrand: '#1F2864',
  accent: LIME,
  onAccent: NAVY,
  softAccent: '#E4FFB9',
  positive: '#4A8A12',
  button: NAVY,
  onButton: LIME,
  urgent: '#9C4300',
  urgentFill: '#FFEBD9',
  urgentOnBrand: '#FFB877',
  calmOnBrand: '#7D7CDB',
  inputEdge: '#8A8AA3',
  danger: '#BC2424',
  onDanger: WHITE,
  scrim: '#05052899',
};

export type ColorRole = keyof typeof light;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
  kinds: Record<Kind, {icon: string; tile: string}>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: light,
  kinds: {
    flight_credit: {icon: '#177AD5', tile: '#DCEBF9'},
    return_window: {icon: '#C25400', tile: '#F6E5D9'},
    fsa: {icon: '#0A8A94', tile: '#DAEDEF'},
    gift_card: {icon: '#C2388B', tile: '#F6E1EE'},
    store_credit: {icon: '#4A8A12', tile: '#E4EDDB'},
    other: {icon: '#6B5BD2', tile: '#E9E6F8'},
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...light,
    background: '#0A0A24',
    card: '#191940',
    divider: '#33335F',
    text: '#F2F2FA',
    muted: '#A9A9C6',
    link: LIME,
    brand: '#1D1C86',
    raisedOnBrand: '#353C80',
    softAccent: '#2C4212',
    button: LIME,
    onButton: NAVY,
    urgent: '#FFB877',
    urgentFill: '#45290F',
    danger: '#FF8A8A',
    onDanger: '#0A0A24',
    scrim: '#000000B3',
  },
  kinds: {
    flight_credit: {icon: '#7FB6E8', tile: '#18366D'},
    return_window: {icon: '#DDA173', tile: '#4C2B2D'},
    fsa: {icon: '#78BFC4', tile: '#153B59'},
    gift_card: {icon: '#DD92BF', tile: '#4C2257'},
    store_credit: {icon: '#9BBF7D', tile: '#283B32'},
    other: {icon: '#AEA5E6', tile: '#322D6C'},
  },
};

/** For the screens that are navy whatever the system's theme. */
export const NAVY_THEME: Theme = {
  ...DARK_THEME,
  colors: {
    ...DARK_THEME.colors,
    background: NAVY,
    text: WHITE,
    muted: light.mutedOnBrand,
    card: light.raisedOnBrand,
  },
};
