/** What Hermes lacks. This must be the first import of every phone entry point. */
import 'expo';
import 'react-native-get-random-values';
import 'intl-pluralrules';
