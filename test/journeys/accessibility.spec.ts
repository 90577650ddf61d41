import { expectAccessibleScene } from '../catalogue/accessibility-checks';
import { test } from '../catalogue/tour';
import { TOURS } from '../catalogue/tours';

/** A theme changes only colours and a language changes none, so two pairs cover all four. */
const APPEARANCES = [
  { language: 'ar', colorScheme: 'light' },
  { language: 'en', colorScheme: 'dark' },
] as const;

test.slow();

for (const appearance of APPEARANCES) {
  test.describe(`@${appearance.language} ${appearance.colorScheme}`, () => {
    // One worker runs a language's tours, so that its sample data is created once.
    test.describe.configure({ mode: 'default' });

    for (const tour of TOURS) {
      test(`${tour.name} meets WCAG 2.2 AA with 44-point targets`, ({ runTour }) =>
        runTour(tour, appearance, expectAccessibleScene));
    }
  });
}
