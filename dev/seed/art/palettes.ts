export const CREAM = '#FFF4DE';
export const LAMPLIGHT = '#FFCB6B';
export const INK = '#1A1024';
export const SHADOW = '#1A10243A';
export const WOOD = '#A5622F';

export interface Palette {
  wall: string;
  deep: string;
  accent: string;
  trim: string;
  /** From overhead to the horizon. */
  sky: [string, string, string];
}

const palette = (
  wall: string,
  deep: string,
  accent: string,
  trim: string,
  ...sky: Palette['sky']
): Palette => ({ wall, deep, accent, trim, sky });

export const palettes = {
  mango: palette('#EDA62F', '#3A1C22', '#17776B', '#D9482B', '#25307A', '#C2558B', '#FFB65C'),
  jade: palette('#1F7A68', '#0B2A30', '#E4572E', '#F4B942', '#12355B', '#3F8FA0', '#FFD9A0'),
  cobalt: palette('#2A56B0', '#111A45', '#F2A93B', '#EE6352', '#2B2370', '#B9508F', '#FF9E6D'),
  brick: palette('#BC4A31', '#33121A', '#23684C', '#F2B84B', '#1C2559', '#6F55A3', '#FFAE7A'),
  guava: palette('#EE8A80', '#3A1738', '#1B7F86', '#F7C75A', '#3C3B92', '#E5739A', '#FFD08A'),
  wine: palette('#7E2140', '#220A1C', '#DB9A3A', '#3C8C7C', '#191446', '#8A3572', '#FF8A5C'),
  indigo: palette('#2F3B66', '#10132B', '#DB3F34', '#E9BC7C', '#141B4D', '#5D4A99', '#F7A1A1'),
  lagoon: palette('#58B7BC', '#12384D', '#F0683C', '#FFD166', '#3B8FD4', '#9AD5E3', '#FFE8B5'),
  olive: palette('#7F9148', '#222B1A', '#C8502D', '#F3C969', '#4A78B8', '#F0AE94', '#FFE2A0'),
  violet: palette('#5A28B0', '#12062E', '#FF3D9A', '#2DE2E6', '#0F0838', '#55209A', '#FF5FA2'),
  laser: palette('#0F4C9C', '#040B26', '#19E3C4', '#9D7BFF', '#050C33', '#15479B', '#4FD8D0'),
  ember: palette('#A81B3A', '#1C0514', '#FF7A2F', '#FFD23F', '#22082F', '#A01F54', '#FF9440'),
};

export type PaletteName = keyof typeof palettes;
