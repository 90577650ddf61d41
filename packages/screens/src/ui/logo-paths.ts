/**
 * The Halaqa mark: a study circle around a speech bubble whose tail points at the speaker.
 * `npm run icons` draws every icon from these paths.
 */

/** The side of the square that the paths are drawn in. They fit its inscribed circle. */
export const LOGO_SIZE = 100;

const CENTER = LOGO_SIZE / 2;
const SEAT_COUNT = 10;
const RING_RADIUS = 40;
const LISTENER_RADIUS = 8;
const SPEAKER_RADIUS = 10;
const SPEAKER_ANGLE = Math.PI / 4;

function buildSeatPath(index: number, radius: number): string {
  const angle = SPEAKER_ANGLE + (2 * Math.PI * index) / SEAT_COUNT;
  const left = (CENTER + RING_RADIUS * Math.cos(angle) - radius).toFixed(2);
  const middle = (CENTER + RING_RADIUS * Math.sin(angle)).toFixed(2);
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${left} ${middle}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

const BUBBLE_PATH = 'M50 30a20 20 0 0 1 20 20v17a3 3 0 0 1 -3 3H50a20 20 0 0 1 0 -40Z';
const LISTENER_PATHS = Array.from({ length: SEAT_COUNT - 1 }, (_, index) =>
  buildSeatPath(index + 1, LISTENER_RADIUS)
);

export const LOGO_PATHS = {
  body: [BUBBLE_PATH, ...LISTENER_PATHS].join(''),
  speaker: buildSeatPath(0, SPEAKER_RADIUS),
};
