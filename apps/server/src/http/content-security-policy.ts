/** The browser app's policy: nothing from another origin, no inline script and no `eval`. */

/** The style elements that libraries insert. The journeys fail if an upgrade changes one. */
const INLINE_STYLE_HASHES = [
  // An empty element, which react-native-web and Reanimated fill through the CSSOM.
  "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='",
  // The scrollbar rules of @legendapp/list.
  "'sha256-mA2/8Pe4ypLUhV0B2Jd5k9CA6HVbEYkrdFLgETisI6U='",
  // The transitions of expo-image.
  "'sha256-Rpmxwltlfme8WzVMuwiKY7VgrlVoM5dc8GMiTqaLo3M='",
];

export const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  `style-src 'self' ${INLINE_STYLE_HASHES.join(' ')}`,
  "img-src 'self' blob: data:",
  "media-src 'self' blob:",
  "worker-src 'self' blob:",
  "connect-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');
