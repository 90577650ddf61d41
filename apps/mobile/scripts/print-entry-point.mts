/** Prints the path of the release entry point, for Gradle and Xcode. */
import { resolveEntryPoint } from '../../entry-points';

console.log(resolveEntryPoint('phone', 'release'));
