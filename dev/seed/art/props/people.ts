import type { Random } from '../../random';
import { CREAM, INK } from '../palettes';
import { circle, ellipse, layers, mirrored, mix, rect, shape, stroke } from '../svg';

const SKINS = ['#F0BE98', '#D99A6C', '#B8744A', '#8C5334', '#66391F'];
const HAIR = ['#1E1216', '#1E1216', '#3D2014', '#7A3A1A'];
const CLOTHES = ['#E4572E', '#F4B942', '#1B8A80', '#FFF4DE', '#3563C9', '#E8718D'];

/** Where the elbow and the hand are. */
const ARMS = {
  down: [36, -136, 34, -100],
  toast: [44, -140, 68, -168],
  up: [50, -208, 44, -256],
} as const;
type Arm = keyof typeof ARMS;

interface Pose {
  arms?: [Arm, Arm];
  /** How far the figure sinks into `shade`, from 0 to 1. */
  backlit?: number;
  shade?: string;
}

/** A figure standing on the origin, about 240 tall and turned to the right. */
export function person(
  random: Random,
  { arms = ['down', 'toast'], backlit = 0, shade = INK }: Pose = {},
) {
  const lit = (colours: string[]) => mix(random.pick(colours), shade, backlit);
  const [skin, hair, shirt] = [lit(SKINS), lit(HAIR), lit(CLOTHES)];
  const arm = (pose: Arm) => {
    const [elbowX, elbowY, x, y] = ARMS[pose];
    return layers(
      stroke(`M22 -172L${elbowX} ${elbowY}L${x} ${y}`, skin, 11),
      stroke(`M20 -172L${(22 + elbowX) / 2} ${(elbowY - 172) / 2}`, shirt, 17),
      pose === 'toast' &&
        rect(x - 4, y - 22, 15, 26, '#FFC233', 3) + rect(x - 5, y - 27, 17, 8, CREAM, 4),
      circle(x, y, 7, skin),
    );
  };
  return layers(
    random.pick([
      circle(-4, -218, 29, hair),
      rect(-23, -234, 40, 68, hair, 19),
      circle(-13, -236, 11, hair),
      '',
    ]),
    stroke('M-11 -104L-15 -8M11 -104L17 -56L13 -8', lit(['#222A52', '#2B1B2E', '#39527F']), 20),
    mirrored(arm(arms[0])),
    shape('M-26 -176Q0 -190 26 -176L23 -98H-23z', shirt),
    shape('M-26 -176L-12 -150L-10 -98H-23z', '#00000018'),
    arm(arms[1]),
    rect(-6, -200, 13, 26, skin, 6),
    ellipse(1, -210, 16, 19, skin),
    shape('M-16 -202C-28 -238 20 -242 18 -216Q4 -216 -3 -222Q-6 -208 -16 -202', hair),
    backlit < 0.5 &&
      circle(4, -210, 1.5, INK) +
        circle(13, -210, 1.5, INK) +
        shape('M3 -202h10q-5 7 -10 0', CREAM),
  );
}
