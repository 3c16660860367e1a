import { fillPath, strokePath, traceCircle, type Drawing } from './drawing';

/**
 * The app's mark without its background, for launcher icons, which mask their own. It needs a
 * `sea` background and fits within a radius of 26 around the centre.
 */
export const LOGO_FOREGROUND: Drawing = {
  layers: [
    fillPath(
      'amber',
      'M8 32Q13 21 23 19.5Q29 13 38 14L36 21.5Q41 24 44 28Q48 22 55.5 21Q51 32 55.5 43Q48 42 44 36Q41 40 35.5 42.5L36.5 49Q30 49 25 44.7Q13 44 8 32Z',
    ),
    fillPath('sea', traceCircle(17.5, 30, 2.4)),
    strokePath('sea', 2.4, 'M24 25Q28 32 24 39'),
  ],
};

export const LOGO_DRAWING: Drawing = {
  layers: [
    fillPath(
      'sea',
      'M14 0H50A14 14 0 0 1 64 14V50A14 14 0 0 1 50 64H14A14 14 0 0 1 0 50V14A14 14 0 0 1 14 0Z',
    ),
    ...LOGO_FOREGROUND.layers,
  ],
};
